import {getFestivalDate} from '../../../domain/time/festivalCalendar';
import {favouritesChanged} from '../../../src/state/favourites/slice';
import type {Phone} from './phone';

/** Stars the sets that `artistNames` play on the current programme day, without the list. */
export async function addFavouritesForToday(
  phone: Phone,
  artistNames: string[],
) {
  const {festival, artists, sets} = await phone.getFestivalPack();
  const nowMs = Date.now();
  const today = getFestivalDate(festival, nowMs);
  const setIds = artistNames.map(name => {
    const artistId = artists.find(artist => artist.name === name)?.id;
    const todaysSet = sets.find(
      set =>
        set.artistId === artistId &&
        getFestivalDate(festival, set.start) === today,
    );
    if (!todaysSet) {
      throw new Error(`artist "${name}" has no set on ${today}`);
    }
    return todaysSet.id;
  });
  await phone.page.evaluate(
    action => window.preview.store.dispatch(action),
    favouritesChanged({
      festivalId: festival.id,
      isFavouriteBySetId: Object.fromEntries(setIds.map(id => [id, true])),
      nowMs,
    }),
  );
}

export async function openTimeline(
  phone: Phone,
  favouriteArtistNames: string[],
) {
  await addFavouritesForToday(phone, favouriteArtistNames);
  await phone.page.getByRole('radio', {name: 'Timeline'}).click();
}
