import {normalizeNote} from './pinDraft';

it.each(['👩‍👩‍👧 🎪', 'عند الشجرة', '<b>oak</b> &amp; *bar*'])(
  'keeps the note %j',
  note => {
    expect(normalizeNote(note)).toBe(note);
  },
);

it.each([
  ['joins pasted lines', '  Big\n\noak\t', 'Big oak'],
  ['drops half an emoji', 'Big oak \uD83C', 'Big oak'],
  ['drops a direction override', 'Big \u202Eoak', 'Big oak'],
  ['cuts at 60 code points', '🎪'.repeat(61), '🎪'.repeat(60)],
])('%s', (_description, text, expected) => {
  expect(normalizeNote(text)).toBe(expected);
});
