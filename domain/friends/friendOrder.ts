import {normalizeText} from '../search/normalizeText';
import {compareTexts} from '../text/textFormat';
import type {Friend} from './friendLinks';

/** Ignores case, accents and emoji. `localeCompare` would load the collation tables on first use. */
export function sortFriendsByName(friends: readonly Friend[]): Friend[] {
  return friends
    .map(friend => ({friend, name: normalizeText(friend.displayName).spaced}))
    .sort((first, second) => compareTexts(first.name, second.name))
    .map(({friend}) => friend);
}
