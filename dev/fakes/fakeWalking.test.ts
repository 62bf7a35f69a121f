import {getDistanceM} from '../../domain/geo/coordinates';
import {listWalkPositions} from './fakeWalking';

const START = {lat: 0, lng: 0};
const CORNER = {lat: 0.001, lng: 0};
const END = {lat: 0.001, lng: 0.001};
const GROUNDS = {
  pathNodes: [
    {id: 'start', ...START},
    {id: 'corner', ...CORNER},
    {id: 'end', ...END},
  ],
  pathEdges: [
    {id: 'north', fromNode: 'start', toNode: 'corner', lengthM: 112},
    {id: 'east', fromNode: 'corner', toNode: 'end', lengthM: 112},
  ],
};

it('ends a walk at its destination', () => {
  expect(listWalkPositions(GROUNDS, START, END).at(-1)).toEqual(END);
});

it('keeps a walk on the paths', () => {
  const positions = listWalkPositions(GROUNDS, START, END);

  expect(positions.filter(({lat, lng}) => lng > 0 && lat < 0.001)).toEqual([]);
});

it('advances 2.5 m per position', () => {
  const positions = listWalkPositions(GROUNDS, START, END);

  expect(getDistanceM(START, positions[9])).toBeCloseTo(25);
});
