import {
  checkMultiple,
  checkNotifications,
  requestMultiple,
  requestNotifications,
} from 'react-native-permissions';

import {createAndroidPermissions} from './androidPermissions';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

function buildLocationStatuses(fine, coarse) {
  return {
    'android.permission.ACCESS_FINE_LOCATION': fine,
    'android.permission.ACCESS_COARSE_LOCATION': coarse,
  };
}

it.each([
  ['granted', 'granted', 'granted'],
  ['denied', 'granted', 'approximate'],
  ['blocked', 'granted', 'approximate'],
  ['denied', 'denied', 'undetermined'],
  ['blocked', 'blocked', 'blocked'],
])('maps fine %s and coarse %s to %s', async (fine, coarse, expectedStatus) => {
  requestMultiple.mockResolvedValueOnce(buildLocationStatuses(fine, coarse));

  expect(await createAndroidPermissions(34).requestPermission('location')).toBe(
    expectedStatus,
  );
});

it.each([
  ['denied', 'blocked'],
  ['granted', 'granted'],
])(
  'after a blocked request, reports a %s check as %s',
  async (nativeStatus, expectedStatus) => {
    const permissions = createAndroidPermissions(34);
    requestNotifications.mockResolvedValueOnce({status: 'blocked'});
    await permissions.requestPermission('notifications');
    checkNotifications.mockResolvedValueOnce({status: nativeStatus});

    expect(await permissions.checkPermission('notifications')).toBe(
      expectedStatus,
    );
  },
);

it('reports a permission that was never requested as undetermined', async () => {
  checkMultiple.mockResolvedValueOnce(
    buildLocationStatuses('denied', 'denied'),
  );

  expect(await createAndroidPermissions(34).checkPermission('location')).toBe(
    'undetermined',
  );
});

it.each([
  [30, ['android.permission.ACCESS_FINE_LOCATION']],
  [
    31,
    [
      'android.permission.BLUETOOTH_SCAN',
      'android.permission.BLUETOOTH_ADVERTISE',
      'android.permission.BLUETOOTH_CONNECT',
    ],
  ],
])(
  'requests the Bluetooth permissions of API level %d',
  async (apiLevel, expectedPermissions) => {
    await createAndroidPermissions(apiLevel).requestPermission('bluetooth');

    expect(requestMultiple).toHaveBeenLastCalledWith(expectedPermissions);
  },
);
