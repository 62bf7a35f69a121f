import {
  formatCount,
  formatNameList,
  getInitials,
  joinDetails,
  preventUnitBreaks,
} from './textFormat';

it.each([
  [1, '1 set'],
  [0, '0 sets'],
  [4034, '4,034 sets'],
])('formats the count %i as "%s"', (count, expectedText) => {
  expect(formatCount(count, 'set')).toBe(expectedText);
});

it.each([
  [['Mina'], 'Mina'],
  [['Mina', 'Jonas'], 'Mina and Jonas'],
  [['Mina', 'Jonas', 'Priya'], 'Mina, Jonas and Priya'],
  [['Mina', 'Jonas', 'Priya', 'Theo'], 'Mina, Jonas and 2 others'],
])('formats the names %j as "%s"', (names, expectedText) => {
  expect(formatNameList(names)).toBe(expectedText);
});

it('omits absent parts when joining details', () => {
  expect(joinDetails(['Meridian', null, false, '20:00'])).toBe(
    'Meridian · 20:00',
  );
});

it.each([
  ['Velvet Harbour Choir', 'VH'],
  ['Fen & Fable', 'FF'],
  ['nørrebro øst', 'NØ'],
  ['"Quoted" act', 'QA'],
  ['!!!', '!'],
  ['🎸 Band', '🎸B'],
])('takes the initials of %s', (name, expectedInitials) => {
  expect(getInitials(name, 2)).toBe(expectedInitials);
});

it.each([
  ['430 m · 1 h 5 min', '430\u00a0m · 1\u00a0h 5\u00a0min'],
  ['2 more stages', '2 more stages'],
])('joins only numbers and units in "%s"', (text, expectedText) => {
  expect(preventUnitBreaks(text)).toBe(expectedText);
});
