import {sortMarkers} from './markerOrder';

it('draws a pin over the own position, and that over friends and stages', () => {
  const markers = ['ownPosition', 'stage', 'pin', 'friends'].map(kind => ({
    kind,
    key: kind,
  }));

  expect(sortMarkers(markers).map(marker => marker.kind)).toEqual([
    'stage',
    'friends',
    'ownPosition',
    'pin',
  ]);
});

it('gives the same order whatever the order of the layout', () => {
  const markers = [
    {kind: 'stage', key: 'stage:meridian'},
    {kind: 'facility', key: 'facility:water'},
    {kind: 'stage', key: 'stage:foundry'},
  ];

  expect(sortMarkers(markers.toReversed())).toEqual(sortMarkers(markers));
});
