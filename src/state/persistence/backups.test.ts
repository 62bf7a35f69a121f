import {relaunchWithCorruptValues} from '../../../tests/support/faults';
import {dropPin, getOwnPin} from '../../../tests/support/pinsApp';
import {setOnline} from '../../../tests/support/sharingApp';
import {launchAppAtFestival} from '../../../tests/support/testApp';
import {MINA} from '../../../tests/support/userBuilders';
import {selectIsFavourite} from '../favourites/selectors';
import {toggleFavourite} from '../favourites/thunks';
import {selectFriendsAwaitingRemoval} from '../friends/selectors';
import {commandQueued} from '../friends/slice';
import {saveLocation} from '../map/savedLocationThunks';
import {selectSavedLocations} from '../map/selectors';
import {selectToast} from '../toast/slice';

let app;

beforeEach(async () => {
  app = await launchAppAtFestival({friends: [MINA]});
  await setOnline(app, false);
});

describe('offline, when a stored slice is corrupt', () => {
  it('keeps an unsent pin', async () => {
    const pin = await dropPin(app);

    app = await relaunchWithCorruptValues(app, 'slice/pins');

    expect(getOwnPin(app)).toEqual(pin);
  });

  it('keeps an unsent favourite', async () => {
    app.store.dispatch(toggleFavourite('odd-hours-set'));

    const {store} = await relaunchWithCorruptValues(app, 'slice/favourites');

    expect(selectIsFavourite(store.getState(), 'odd-hours-set')).toBe(true);
  });

  it('keeps an unsent removal', async () => {
    app.store.dispatch(commandQueued({kind: 'remove', peerUid: MINA.uid}));

    const {store} = await relaunchWithCorruptValues(app, 'slice/friends');

    expect(selectFriendsAwaitingRemoval(store.getState())).toEqual([MINA]);
  });

  it('keeps a saved location', async () => {
    const tent = {name: 'My tent', lat: 52.001, lng: -2.001};
    app.store.dispatch(saveLocation(tent.name, tent));

    const {store} = await relaunchWithCorruptValues(app, 'slice/map');

    expect(selectSavedLocations(store.getState())).toEqual([tent]);
  });

  it('shows no error, since nothing is lost', async () => {
    const {store} = await relaunchWithCorruptValues(app, 'slice/pins');

    expect(selectToast(store.getState())).toBeNull();
  });
});

it('keeps an unsent pin when only the backup is corrupt', async () => {
  const pin = await dropPin(app);

  app = await relaunchWithCorruptValues(app, 'backup/pins');

  expect(getOwnPin(app)).toEqual(pin);
});
