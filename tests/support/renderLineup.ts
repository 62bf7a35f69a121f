import {fireEvent, screen} from '@testing-library/react-native';

import {advanceRenderedTime, renderApp} from './renderApp';
import {launchAppAtFestival} from './testApp';
import {MINA} from './userBuilders';

/** Renders the app on its Lineup tab. `friendSetIds` are the favourites of the friend Mina. */
export async function renderLineup(pack, {friendSetIds = [], ...options} = {}) {
  const app = await launchAppAtFestival({pack, friends: [MINA], ...options});
  app.services.favourites.watchFriendFavourites.emitValue([
    {
      uid: MINA.uid,
      festivalId: pack.festival.id,
      addedAtBySetId: Object.fromEntries(friendSetIds.map(id => [id, 0])),
    },
  ]);
  await renderApp(app);
  return app;
}

export async function pressControl(role, name) {
  fireEvent.press(screen.getByRole(role, {name}));
  await advanceRenderedTime();
}

/** The spoken labels of the mounted rows or cells, in tree order. */
export function listSetLabels() {
  return screen
    .queryAllByLabelText(/, .*\d\d:\d\d–\d\d:\d\d/)
    .map(element => element.props.accessibilityLabel);
}

/** The artists of the mounted rows or cells. Sorted, because a list recycles its rows in any order. */
export function listArtistNames() {
  return listSetLabels()
    .map(label => label.split(',')[0])
    .sort();
}
