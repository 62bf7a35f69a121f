import {
  check,
  checkLocationAccuracy,
  request,
  requestLocationAccuracy,
} from 'react-native-permissions';

import {createIosPermissions} from './iosPermissions';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

beforeEach(() => jest.clearAllMocks());

it.each([
  ['location', 'denied', 'full', 'undetermined'],
  ['location', 'blocked', 'full', 'blocked'],
  ['location', 'unavailable', 'full', 'blocked'],
  ['location', 'granted', 'full', 'granted'],
  ['location', 'granted', 'reduced', 'approximate'],
  ['bluetooth', 'granted', 'reduced', 'granted'],
  ['bluetooth', 'unavailable', 'full', 'granted'],
])(
  'maps %s status %s with %s accuracy to %s',
  async (kind, nativeStatus, accuracy, expectedStatus) => {
    check.mockResolvedValue(nativeStatus);
    checkLocationAccuracy.mockResolvedValue(accuracy);

    expect(await createIosPermissions().checkPermission(kind)).toBe(
      expectedStatus,
    );
  },
);

it('asks for precise location when the permission is approximate', async () => {
  check.mockResolvedValue('granted');
  checkLocationAccuracy.mockResolvedValue('reduced');

  await createIosPermissions().requestPermission('location');

  expect(requestLocationAccuracy).toHaveBeenCalledWith({
    purposeKey: 'GroundsNavigation',
  });
});

it('shows no second prompt when the user has just chosen approximate', async () => {
  check.mockResolvedValueOnce('denied').mockResolvedValue('granted');
  checkLocationAccuracy.mockResolvedValue('reduced');

  await createIosPermissions().requestPermission('location');

  expect(requestLocationAccuracy).not.toHaveBeenCalled();
});

it('reports a refusal that is made while Bluetooth is off', async () => {
  check.mockResolvedValueOnce('denied').mockResolvedValue('blocked');
  request.mockResolvedValue('unavailable');

  expect(await createIosPermissions().requestPermission('bluetooth')).toBe(
    'blocked',
  );
});
