import {darkTheme} from '../../../theme/theme';
import {getCellAppearance} from './cellAppearance';

const PLAIN_CELL = {
  stageRank: 0,
  tags: [],
  isFavourite: false,
  isDimmed: false,
};

it.each([
  [
    'a plain set in its stage’s tint',
    {},
    {backgroundColor: '#B79CFF24', borderColor: '#B79CFF52'},
  ],
  [
    'a starred set in its stage’s colour',
    {isFavourite: true},
    {backgroundColor: '#B79CFF', borderColor: '#B79CFF'},
  ],
  [
    'a clashing set in red',
    {isFavourite: true, tags: [{kind: 'clash'}]},
    {backgroundColor: '#FF7A70', borderColor: '#FF7A70'},
  ],
  [
    'a moved set with an amber outline',
    {tags: [{kind: 'moved'}]},
    {backgroundColor: '#B79CFF24', borderColor: '#FFC24B'},
  ],
  [
    'a cancelled set with a dashed outline',
    {tags: [{kind: 'cancelled'}]},
    {borderColor: '#A0A8B8', borderStyle: 'dashed'},
  ],
  ['a dimmed set without a fill', {isDimmed: true}, {borderColor: '#FFFFFF1A'}],
])('draws %s', (_label, cellState, expectedStyle) => {
  const appearance = getCellAppearance(darkTheme, {
    ...PLAIN_CELL,
    ...cellState,
  });

  expect(appearance.surfaceStyle).toEqual(expectedStyle);
});
