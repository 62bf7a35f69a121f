import {groupByKey} from '../../domain/collections';
import type {Artist} from '../../domain/festival/schemas';
import {createSpellingLookup, findMostCommon} from '../names';
import type {ListedSet} from './buildSets';

/** An artist gets the genres of all its rows, and their most common spelling and link. */
export function buildArtists(listedSets: readonly ListedSet[]): Artist[] {
  const getGenreSpelling = createSpellingLookup(
    listedSets.flatMap(({entry}) => entry.genres),
  );
  const setsByArtistId = groupByKey(listedSets, ({set}) => set.artistId);
  return [...setsByArtistId].map(([id, artistSets]) => {
    const entries = artistSets
      .map(({entry}) => entry)
      .sort((first, second) => first.start - second.start);
    const genres = entries.flatMap(entry => entry.genres).map(getGenreSpelling);
    const urls = entries.flatMap(entry => entry.streamingUrl ?? []);
    return {
      id,
      name: findMostCommon(entries.map(entry => entry.artistName)) ?? '',
      genres: [...new Set(genres)],
      streamingUrl: findMostCommon(urls) ?? null,
    };
  });
}
