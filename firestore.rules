rules_version = '2';

service cloud.firestore {
  match /databases/{database}/documents {
    match /{collection}/{documentId} {
      allow read: if collection in [
        'festivals', 'festivalSnapshots', 'stages', 'artists', 'sets',
        'pathNodes', 'pathEdges', 'facilities', 'areas'
      ];
    }
  }
}
