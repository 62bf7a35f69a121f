import {dropPin, getOwnPin} from '../../../tests/support/pinsApp';
import {setOnline} from '../../../tests/support/sharingApp';
import {
  advanceTime,
  launchAppAtFestival,
  relaunchApp,
} from '../../../tests/support/testApp';
import {selectIsFavourite} from '../favourites/selectors';
import {toggleFavourite} from '../favourites/thunks';
import {selectSettings, settingsChanged} from '../settings/slice';
import {selectToast} from '../toast/slice';

const SET_ID = 'velvet-harbour-set';

let app;
let storage;

beforeEach(async () => {
  app = await launchAppAtFestival();
  storage = app.services.storage;
  await setOnline(app, false);
});

describe('offline, when storage is full', () => {
  beforeEach(() => storage.setFreeLength(0));

  it('keeps a new pin when the app is killed', async () => {
    const pin = await dropPin(app);

    expect(getOwnPin(await relaunchApp(app))).toEqual(pin);
  });

  it('keeps a new favourite when the app is killed', async () => {
    app.store.dispatch(toggleFavourite(SET_ID));

    const {store} = await relaunchApp(app);

    expect(selectIsFavourite(store.getState(), SET_ID)).toBe(true);
  });

  it('shows no error for a change that fits in the reserved space', async () => {
    await dropPin(app);

    expect(selectToast(app.store.getState())).toBeNull();
  });

  it('reserves space again on resume', async () => {
    app.store.dispatch(toggleFavourite(SET_ID));
    app.services.foreground.setValue(false);
    await advanceTime();
    storage.setFreeLength(Infinity);
    app.services.foreground.setValue(true);
    await advanceTime();
    storage.setFreeLength(0);

    const pin = await dropPin(app);

    expect(getOwnPin(await relaunchApp(app))).toEqual(pin);
  });
});

it('stores a change to a slice that was corrupt while storage was full', async () => {
  await storage.setItem('slice/settings', '{"schemaVer');
  storage.setFreeLength(0);
  app = await relaunchApp(app);

  app.store.dispatch(settingsChanged({batteryMode: 'saver'}));
  const {store} = await relaunchApp(app);

  expect(selectSettings(store.getState()).batteryMode).toBe('saver');
});
