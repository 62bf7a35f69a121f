import {listQuickNotes, toggleQuickNote} from './quickNotes';

it.each([
  ['', 'At the bar'],
  ['Red hat ', 'Red hat, At the bar'],
  ['Red hat, At the bar', 'Red hat'],
  ['At the bar', ''],
])('toggles a quick note in %j', (note, expected) => {
  expect(toggleQuickNote(note, 'At the bar')).toBe(expected);
});

it('offers only the quick notes that fit', () => {
  expect(listQuickNotes('a'.repeat(48))).toEqual(['Front left', 'At the bar']);
});

it('offers to remove a quick note from a full note', () => {
  expect(listQuickNotes(`${'a'.repeat(48)}, At the bar`)).toEqual([
    'At the bar',
  ]);
});
