import {
  collection,
  doc,
  getDocs,
  query,
  setDoc,
  where,
} from 'firebase/firestore/lite';

import {favouriteListSchema} from '../../../domain/favourites/schemas';
import type {FavouritesService} from '../backendServices';
import type {AdapterContext} from './adapterContext';
import {parseDocuments} from './documents';
import {runRequest} from './requests';

export function createFavouritesService({
  firestore,
  streams,
}: AdapterContext): FavouritesService {
  const favourites = collection(firestore, 'favourites');
  return {
    uploadFavourites: (owner, favouriteList) =>
      runRequest('uploadFavourites', () =>
        setDoc(doc(favourites, `${owner.uid}_${favouriteList.festivalId}`), {
          ...favouriteListSchema.parse(favouriteList),
          readerUids: owner.friendUids,
        }),
      ),
    listOwnFavourites: uid =>
      runRequest('listOwnFavourites', async () =>
        parseDocuments(
          favouriteListSchema,
          await getDocs(query(favourites, where('uid', '==', uid))),
        ),
      ),
    watchFriendFavourites: streams.watchFriendFavourites,
  };
}
