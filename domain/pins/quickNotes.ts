import {MAX_NOTE_LENGTH} from './schemas';

const QUICK_NOTES = [
  'Front left',
  'By the sound desk',
  'At the bar',
  'Front right',
  'At the back',
  'Look for our flag',
];
const SEPARATOR = ', ';

function splitNote(note: string): string[] {
  return note.trim().split(SEPARATOR).filter(Boolean);
}

export function hasQuickNote(note: string, quickNote: string): boolean {
  return splitNote(note).includes(quickNote);
}

/** Appends or removes `quickNote`, and keeps the rest of `note`. */
export function toggleQuickNote(note: string, quickNote: string): string {
  const parts = splitNote(note);
  const toggledParts = parts.includes(quickNote)
    ? parts.filter(part => part !== quickNote)
    : [...parts, quickNote];
  return toggledParts.join(SEPARATOR);
}

/** Those that `note` contains or has room for. */
export function listQuickNotes(note: string): string[] {
  return QUICK_NOTES.filter(
    quickNote => toggleQuickNote(note, quickNote).length <= MAX_NOTE_LENGTH,
  );
}
