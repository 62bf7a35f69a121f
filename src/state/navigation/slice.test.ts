import {navigationReducer, navigationRequested, routeFocused} from './slice';

const MAP_TARGET = {screen: 'Map', selection: null};

it.each([
  ['Lineup', MAP_TARGET],
  ['Map', null],
])(
  'on %s, a request for the Map leaves %j pending',
  (routeName, expectedTarget) => {
    const state = navigationReducer(undefined, routeFocused(routeName));

    const {pendingTarget} = navigationReducer(
      state,
      navigationRequested(MAP_TARGET),
    );

    expect(pendingTarget).toEqual(expectedTarget);
  },
);
