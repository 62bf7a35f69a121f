import {act, fireEvent, screen} from '@testing-library/react-native';
import {useEffect} from 'react';
import {AccessibilityInfo, Text} from 'react-native';

import {
  buildFestival,
  buildFestivalPack,
  buildPoint,
  buildStage,
  parseTime,
} from '../../../tests/support/festivalBuilders';
import {moveUser, showFriendFixes} from '../../../tests/support/mapActions';
import {
  advanceRenderedTime,
  renderApp,
  renderWithProviders,
} from '../../../tests/support/renderApp';
import {
  createTestServices,
  launchAppAtFestival,
} from '../../../tests/support/testApp';
import {JONAS, MINA} from '../../../tests/support/userBuilders';
import {MapScreen} from './MapScreen';

const UNLOCATED_STAGES = [
  buildStage({polygon: [], centroid: null}),
  buildStage({id: 'foundry', name: 'Foundry', polygon: [], centroid: null}),
];

async function renderMap(options = {}) {
  const app = await launchAppAtFestival(options);
  await renderWithProviders(<MapScreen />, app);
  return app;
}

async function pressButton(name) {
  fireEvent.press(screen.getByRole('button', {name}));
  await advanceRenderedTime();
}

/** As a screen reader does. */
async function activateMarker(name) {
  fireEvent(screen.getByRole('button', {name}), 'accessibilityAction', {
    nativeEvent: {actionName: 'activate'},
  });
  await advanceRenderedTime();
}

describe('stage sheet', () => {
  it.each([
    ['during a set', parseTime('20:48'), 'Until 21:00 · 12 min left'],
    ['before a set', parseTime('19:00'), '20:00–21:00'],
    [
      'the day before a set',
      parseTime('19:00', '2027-06-25'),
      'Sat 20:00–21:00',
    ],
    [
      'at 02:00 after the last day',
      parseTime('02:00', '2027-06-27'),
      'Nothing on right now',
    ],
    ['before the festival', parseTime('19:00', '2027-06-20'), 'Not live'],
    ['after the festival', parseTime('06:00', '2027-06-28'), 'Not live'],
  ])('shows the state %s', async (_name, nowMs, expectedText) => {
    await renderMap({nowMs});

    await activateMarker(/^Meridian/);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('says that a stage has no location instead of offering directions', async () => {
    await renderMap({pack: buildFestivalPack({stages: UNLOCATED_STAGES})});

    await pressButton('Stages');
    await pressButton(/^Foundry/);

    expect(screen.getByText('Not on the map')).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: 'Walk here'})).toBeNull();
  });
});

describe('directions', () => {
  it.each([
    ['without a fix', null, 'Waiting for location'],
    ['far from the grounds', buildPoint(360, 40_000), 'Too far to walk'],
    ['on grounds without paths', buildPoint(0, 0), 'Head east · straight line'],
  ])('explain themselves %s', async (_name, position, expectedText) => {
    const app = await renderMap();
    if (position) {
      act(() => moveUser(app, position));
    }

    await activateMarker(/^Foundry/);
    await pressButton('Walk here');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('friends', () => {
  it('lists the friends of a cluster', async () => {
    const app = await renderMap({friends: [MINA, JONAS]});
    await act(() =>
      showFriendFixes(
        app,
        [MINA, JONAS].map(({uid}) => ({uid, ...buildPoint(200, 0)})),
      ),
    );
    await advanceRenderedTime();

    await activateMarker(/ and .*, just now/);

    expect(screen.getByText('2 friends here')).toBeOnTheScreen();
  });

  it.each([
    ['18:50', 'Mina · 10 min', '#111624'],
    ['18:49', 'Mina · 11 min', '#555E70'],
  ])('labels a fix from %s as "%s" in %s', async (time, label, color) => {
    const app = await renderMap({friends: [MINA]});

    await act(() => showFriendFixes(app, [{at: parseTime(time)}]));
    await advanceRenderedTime();

    expect(screen.getByText(label, {includeHiddenElements: true})).toHaveStyle({
      color,
    });
  });

  it('says when positions were last updated while offline', async () => {
    const app = await renderMap({friends: [MINA]});
    await act(() =>
      showFriendFixes(app, [{uid: MINA.uid, ...buildPoint(200, 0)}]),
    );

    act(() => app.services.network.setValue(false));
    await advanceRenderedTime(2 * 60_000);

    expect(screen.getByText('Offline · last updated 19:00')).toBeOnTheScreen();
  });
});

it('refuses a blank name for a saved place', async () => {
  await renderMap();
  await pressButton('Saved places');
  await pressButton('Save the centre of the map');

  fireEvent.changeText(screen.getByLabelText('Name'), '  ');
  await pressButton('Save');

  expect(screen.getByText('Enter a name for this place')).toBeOnTheScreen();
});

it('lists what is on at each stage of a festival without grounds data', async () => {
  const pack = buildFestivalPack({
    festival: buildFestival({bounds: null}),
    stages: UNLOCATED_STAGES,
  });

  await renderMap({pack, nowMs: parseTime('20:10')});

  expect(screen.getByText('No site map yet')).toBeOnTheScreen();
  expect(screen.getByText('Now · Velvet Harbour')).toBeOnTheScreen();
});

describe('choice of view', () => {
  function OnlineMapView() {
    return <Text>Online map</Text>;
  }

  function FailingMapView({onError}) {
    useEffect(() => onError(new Error('invalid key')), [onError]);
    return null;
  }

  async function openTab(name) {
    fireEvent.press(screen.getByRole('tab', {name}));
    await advanceRenderedTime();
  }

  it('keeps the online map when the signal drops', async () => {
    const {services} = await renderMap({
      services: {...createTestServices(), OnlineMapView},
    });

    act(() => services.network.setValue(false));

    expect(screen.getByText('Online map')).toBeOnTheScreen();
  });

  it('takes the offline map when the tab gains focus without a signal', async () => {
    const app = await launchAppAtFestival({
      services: {...createTestServices(), OnlineMapView},
    });
    await renderApp(app);
    await openTab('Map');
    await openTab('Settings');
    act(() => app.services.network.setValue(false));

    await openTab('Map');

    expect(screen.getByLabelText('Map of the grounds')).toBeOnTheScreen();
  });

  it('takes the offline map for a screen reader', async () => {
    AccessibilityInfo.isScreenReaderEnabled.mockResolvedValueOnce(true);

    await renderMap({services: {...createTestServices(), OnlineMapView}});

    expect(screen.getByLabelText('Map of the grounds')).toBeOnTheScreen();
  });

  it('takes the offline map when the online one fails', async () => {
    await renderMap({
      services: {...createTestServices(), OnlineMapView: FailingMapView},
    });

    expect(screen.getByLabelText('Map of the grounds')).toBeOnTheScreen();
  });
});
