import {formatPinLink} from '../../../domain/pins/pinLink';
import {rejectAsUnavailable} from '../../../tests/support/backendStubs';
import {
  buildFestivalPack,
  parseTime,
} from '../../../tests/support/festivalBuilders';
import {buildMeetPin} from '../../../tests/support/pinBuilders';
import {pressToastButton} from '../../../tests/support/pinsApp';
import {openRemoteFestival} from '../../../tests/support/sharingApp';
import {
  advanceTime,
  launchApp,
  launchAppAtFestival,
  relaunchApp,
} from '../../../tests/support/testApp';
import {displayNameChanged} from '../account/slice';
import {selectFestivalId} from '../festival/selectors';
import {openFestival, refreshCatalog, removeDownload} from '../festival/thunks';
import {selectMapSelection} from '../map/slice';
import {selectPendingTarget} from '../navigation/slice';
import {selectToast} from '../toast/slice';

const POINT = {lat: 52.001, lng: -2.001};
const SHARED_POINT = {
  kind: 'sharedPoint',
  point: POINT,
  note: 'Under the big oak',
  meetAt: parseTime('19:30'),
};
let app;

beforeEach(async () => {
  app = await launchAppAtFestival();
});

const buildUrl = (overrides = {}) =>
  formatPinLink(buildMeetPin({...POINT, ...overrides}));
const getSelection = () => selectMapSelection(app.store.getState());
const getToastMessage = () => selectToast(app.store.getState()).message;

async function openUrl(url = buildUrl()) {
  app.services.links.receiveUrl(url);
  await advanceTime();
}

it('opens the map at the point while offline', async () => {
  app.services.network.setValue(false);
  await openUrl();

  expect(getSelection()).toEqual(SHARED_POINT);
});

it('stores nothing', async () => {
  const setItem = jest.spyOn(app.services.storage, 'setItem');
  await openUrl();

  expect(setItem).not.toHaveBeenCalled();
});

it('opens the link that launched the app', async () => {
  jest
    .spyOn(app.services.links, 'onIncomingUrl')
    .mockImplementation(listener => {
      listener(buildUrl());
      return () => {};
    });
  app = await relaunchApp(app);

  expect(selectPendingTarget(app.store.getState())).toEqual({
    screen: 'Map',
    selection: SHARED_POINT,
  });
});

it('holds a link until a new user has picked the festival', async () => {
  app = await launchApp();
  app.services.festivalCatalog.publishPack(buildFestivalPack());
  await openUrl();

  app.store.dispatch(displayNameChanged('Alex'));
  await app.store.dispatch(openFestival('harrowfield'));
  await advanceTime();

  expect(getSelection()).toEqual(SHARED_POINT);
});

it.each([
  [
    'That link is broken. Ask your friend to send it again.',
    'pennant://pin?lat=52',
  ],
  [
    'That pin has expired. Ask your friend for a new one.',
    buildUrl({expiresAt: parseTime('19:00')}),
  ],
  [
    'That pin is at a festival that isn’t in your list.',
    buildUrl({festivalId: 'unknown'}),
  ],
])('opens nothing and says %j', async (expected, url) => {
  await openUrl(url);

  expect(getToastMessage()).toBe(expected);
  expect(getSelection()).toBeNull();
});

describe('a link to another festival', () => {
  beforeEach(async () => {
    await openRemoteFestival(app);
    await app.store.dispatch(refreshCatalog());
  });

  it('asks before switching', async () => {
    await openUrl();

    expect(getToastMessage()).toBe('That pin is at Harrowfield.');
    expect(selectFestivalId(app.store.getState())).toBe('costa-sonora');
  });

  it('opens after the switch', async () => {
    await openUrl();
    await pressToastButton(app);

    expect(getSelection()).toEqual(SHARED_POINT);
  });

  it('reports a download that fails', async () => {
    await app.store.dispatch(removeDownload('harrowfield'));
    app.services.festivalCatalog.getFestival.mockImplementation(
      rejectAsUnavailable,
    );
    await openUrl();
    await pressToastButton(app);

    expect(getToastMessage()).toBe('Couldn’t download that festival.');
  });
});
