import {createHashId, createStageId, findUnusedId} from './recordIds';

it('derives a hash id that does not change between releases', () => {
  expect(createHashId('oddhours')).toBe('yr8lpkb43');
});

it('uses a short stage name as its id', () => {
  expect(createStageId('Big Top')).toBe('bigtop');
});

it.each([
  ['Главная', 'Малая'],
  ['The Long Meadow Stage East', 'The Long Meadow Stage West'],
])('gives the stages %s and %s different ids', (first, second) => {
  expect(createStageId(first)).not.toBe(createStageId(second));
});

it('replaces an id that is in use', () => {
  expect(findUnusedId('oddhours', new Set(['oddhours']))).toBe('yr8lpkb43');
});
