import {InvalidRowError} from '../errors';
import type {LineupCells} from './lineupRow';

const MAX_NAME_LENGTH = 500;
const FORMULA_ERROR_PATTERN = /^#(N\/A|NAME\?|(REF|VALUE|ERROR|DIV\/0)!)$/;
const TRUE_PATTERN = /^(y|yes|t|true|1|x|✓|cancell?ed)$/i;
const FALSE_PATTERN = /^(n|no|f|false|0|scheduled|confirmed)$/i;
const NO_VALUE_PATTERN = /^([-–—]*|#?n\/?a|none|null)$/i;

export function parseName(field: 'artist' | 'stage', text = ''): string {
  if (text === '') {
    throw new InvalidRowError(`${field} is missing`);
  }
  if (text.length > MAX_NAME_LENGTH) {
    throw new InvalidRowError(
      `${field} length ${text.length} exceeds ${MAX_NAME_LENGTH} characters`,
    );
  }
  if (FORMULA_ERROR_PATTERN.test(text)) {
    throw new InvalidRowError(`${field} "${text}" is a formula error`);
  }
  return text;
}

export function parseGenres(text = ''): string[] {
  if (NO_VALUE_PATTERN.test(text)) {
    return [];
  }
  return text
    .split(/[,;/|]/)
    .map(genre => genre.trim())
    .filter(Boolean);
}

export function parseStreamingUrl(text = ''): string | null {
  return /^https?:\/\/\S+$/i.test(text) && URL.canParse(text) ? text : null;
}

export function parseSourceId(text = ''): string | undefined {
  return NO_VALUE_PATTERN.test(text) ? undefined : text;
}

export function parseIsCancelled({
  cancelled = '',
  status = '',
}: LineupCells): boolean {
  if (TRUE_PATTERN.test(cancelled) || /^cancel/i.test(status)) {
    return true;
  }
  if (FALSE_PATTERN.test(cancelled) || NO_VALUE_PATTERN.test(cancelled)) {
    return false;
  }
  throw new InvalidRowError(`cancelled "${cancelled}" is neither yes nor no`);
}
