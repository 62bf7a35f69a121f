import {findMarkerAt} from './markerGeometry';

const markers = [
  {kind: 'facility', key: 'west', x: 0, y: 0, label: null},
  {kind: 'facility', key: 'east', x: 15, y: 0, label: null},
  {kind: 'pin', key: 'pin', x: 100, y: 0, label: null},
  {kind: 'ownPosition', key: 'own', x: 200, y: 0, label: null},
];

it.each([
  ['21 points from a small icon', {x: -10.5, y: 0}, 'west'],
  ['23 points from a small icon', {x: -11.5, y: 0}, undefined],
  ['between two icons, nearer the second', {x: 8, y: 0}, 'east'],
  ['on the head of a pin', {x: 100, y: -20}, 'pin'],
  ['on the own position', {x: 200, y: 0}, undefined],
])('resolves a press %s', (_name, point, expectedKey) => {
  expect(findMarkerAt(markers, point, 2)?.key).toBe(expectedKey);
});
