import type {LatLng} from '../geo/coordinates';
import type {MeetingOption} from './meetingOptions';
import {MAX_NOTE_LENGTH, type MeetPin} from './schemas';

export interface PinDraft {
  mode: 'new' | 'edit' | 'move';
  point: LatLng;
  note: string;
  meeting: MeetingOption | null;
  /** The set that the draft was started from. */
  setId: string | null;
}

/** The part of a pin that its owner chooses. */
export type PinContent = Pick<MeetPin, 'lat' | 'lng' | 'note' | 'meetAt'>;

// A length limit can cut a surrogate pair in half, and a direction override reverses the text after it.
const INVALID_CHARACTER = /^[\uD800-\uDFFF\u202A-\u202E\u2066-\u2069]$/;

/** One line of at most `MAX_NOTE_LENGTH` code points. */
export function normalizeNote(text: string): string {
  return Array.from(text.replace(/\s+/g, ' ').trim())
    .filter(character => !INVALID_CHARACTER.test(character))
    .slice(0, MAX_NOTE_LENGTH)
    .join('')
    .trim();
}

/** A meeting time that passed while the draft was open becomes `createdAt`. */
export function getDraftContent(
  {point, note, meeting}: PinDraft,
  createdAt: number,
): PinContent {
  return {
    lat: point.lat,
    lng: point.lng,
    note: normalizeNote(note),
    meetAt: meeting && Math.max(meeting.meetAt, createdAt),
  };
}
