import {AppState} from 'react-native';

import {createForegroundMonitor} from './foregroundMonitor';

jest.mock('react-native', () => ({AppState: {addEventListener: jest.fn()}}));

it.each([
  ['a headless start', 'background', [], [false]],
  ['an iOS permission prompt', 'active', ['inactive', 'active'], [true]],
  [
    'locking and unlocking',
    'active',
    ['inactive', 'background', 'active'],
    [true, false, true],
  ],
])('reports %s', (_name, initialStatus, statuses, expectedValues) => {
  AppState.currentState = initialStatus;
  const values = [];
  createForegroundMonitor().subscribe(value => values.push(value));
  const [, onChange] = AppState.addEventListener.mock.lastCall;

  statuses.forEach(status => onChange(status));

  expect(values).toEqual(expectedValues);
});
