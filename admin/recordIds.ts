import {createHash} from 'node:crypto';

import {getNameKey, splitIntoWords} from './names';

/** 36^9 values: among 50,000 records the probability of a collision is about 1 in 80,000. */
const HASH_ID_LENGTH = 9;
const STAGE_PREFIX_LENGTH = 14;
const STAGE_SUFFIX_LENGTH = 5;

export function createHashId(...parts: readonly unknown[]): string {
  const digest = createHash('sha256').update(JSON.stringify(parts)).digest();
  return digest.readBigUInt64BE().toString(36).slice(-HASH_ID_LENGTH);
}

/**
 * Stages of equal capacity are ordered by id, so the id starts with the name. A hash suffix
 * separates names that abbreviate to the same prefix.
 */
export function createStageId(stageName: string): string {
  const nameKey = getNameKey(stageName);
  const prefix = splitIntoWords(nameKey)
    .join('')
    .replace(/[^a-z0-9]/g, '')
    .slice(0, STAGE_PREFIX_LENGTH);
  return prefix === nameKey
    ? prefix
    : `${prefix}-${createHashId(nameKey).slice(-STAGE_SUFFIX_LENGTH)}`;
}

/** A moved set or renamed stage keeps its id, so the id derived for a new record can be in use. */
export function findUnusedId(id: string, usedIds: ReadonlySet<string>): string {
  return usedIds.has(id) ? findUnusedId(createHashId(id), usedIds) : id;
}
