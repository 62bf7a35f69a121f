import {distance} from 'fastest-levenshtein';

import {splitIntoWords} from '../names';

/** Accepts two shared words out of three, and rejects one out of two. */
export const MIN_NAME_SIMILARITY = 0.65;

/** Words that unrelated billings share. */
const STOP_WORDS = new Set(
  'a and b2b band by dj djs feat ft in live of presents set the vs with x'.split(
    ' ',
  ),
);

function listSignificantWords(name: string): string[] {
  return splitIntoWords(name).filter(word => !STOP_WORDS.has(word));
}

function getSpellingSimilarity(first: string, second: string): number {
  return 1 - distance(first, second) / Math.max(first.length, second.length);
}

/** The fraction of the shorter name's words that the longer name contains. */
function getWordOverlap(first: Set<string>, second: Set<string>): number {
  const sharedCount = [...first].filter(word => second.has(word)).length;
  return sharedCount / Math.min(first.size, second.size);
}

/** From 0 to 1. High for a corrected spelling, and for a billing that gained or lost words. */
export function getNameSimilarity(first: string, second: string): number {
  const firstWords = listSignificantWords(first);
  const secondWords = listSignificantWords(second);
  if (firstWords.length === 0 || secondWords.length === 0) {
    return 0;
  }
  return Math.max(
    getSpellingSimilarity(firstWords.join(''), secondWords.join('')),
    getWordOverlap(new Set(firstWords), new Set(secondWords)),
  );
}
