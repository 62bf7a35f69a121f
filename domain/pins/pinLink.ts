import {z} from 'zod';

import {latLngSchema} from '../geo/coordinates';
import {MINUTE_MS} from '../time/units';
import {normalizeNote, type PinContent} from './pinDraft';
import {type MeetPin, meetPinSchema} from './schemas';

const LINK_PREFIX = 'pennant://pin?';
/** About one metre. */
const COORDINATE_DECIMAL_COUNT = 5;

export type PinLink = PinContent & Pick<MeetPin, 'festivalId' | 'expiresAt'>;

const decimalSchema = z
  .string()
  .regex(/^-?\d+(\.\d+)?$/)
  .transform(Number);
const epochMinutesSchema = z
  .string()
  .regex(/^\d{8}$/)
  .transform(text => Number(text) * MINUTE_MS);

const parametersSchema = z.object({
  festival: z.string().min(1),
  lat: decimalSchema.pipe(latLngSchema.shape.lat),
  lng: decimalSchema.pipe(latLngSchema.shape.lng),
  note: meetPinSchema.shape.note.transform(normalizeNote).default(''),
  at: epochMinutesSchema.optional(),
  until: epochMinutesSchema,
});

function toEpochMinutes(timeMs: number): string {
  return String(Math.floor(timeMs / MINUTE_MS));
}

/** Also escapes the punctuation at which messaging apps end a link. */
function encodeParameter(value: string): string {
  return encodeURIComponent(value).replace(
    /[!'()*]/g,
    character => `%${character.charCodeAt(0).toString(16).toUpperCase()}`,
  );
}

/** The required `until` comes last, so that a truncated link is invalid and never a wrong point. */
export function formatPinLink(link: PinLink): string {
  const query = Object.entries({
    festival: link.festivalId,
    lat: link.lat.toFixed(COORDINATE_DECIMAL_COUNT),
    lng: link.lng.toFixed(COORDINATE_DECIMAL_COUNT),
    note: link.note,
    at: link.meetAt === null ? '' : toEpochMinutes(link.meetAt),
    until: toEpochMinutes(link.expiresAt),
  })
    .filter(([, value]) => value !== '')
    .map(([name, value]) => `${name}=${encodeParameter(value)}`)
    .join('&');
  return LINK_PREFIX + query;
}

/** Null when an escape sequence is invalid. */
function parseQuery(query: string): unknown {
  try {
    return Object.fromEntries(
      query.split('&').map(pair => pair.split('=').map(decodeURIComponent)),
    );
  } catch {
    return null;
  }
}

/** Null when `url` is malformed. */
export function parsePinLink(url: string): PinLink | null {
  if (!url.toLowerCase().startsWith(LINK_PREFIX)) {
    return null;
  }
  const {data} = parametersSchema.safeParse(
    parseQuery(url.slice(LINK_PREFIX.length)),
  );
  if (!data) {
    return null;
  }
  const {festival, lat, lng, note, at, until} = data;
  return {
    festivalId: festival,
    lat,
    lng,
    note,
    meetAt: at ?? null,
    expiresAt: until,
  };
}
