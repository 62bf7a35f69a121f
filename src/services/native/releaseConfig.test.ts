import {parseReleaseConfig} from './releaseConfig';

const ENVIRONMENT = {
  FIREBASE_API_KEY: 'example-api-key-0123456789',
  FIREBASE_APP_ID: '1:123456789012:web:0a1b2c3d',
  FIREBASE_PROJECT_ID: 'pennant-live',
};

it('builds the Firebase options', () => {
  expect(parseReleaseConfig(ENVIRONMENT).firebaseOptions).toEqual({
    apiKey: 'example-api-key-0123456789',
    appId: '1:123456789012:web:0a1b2c3d',
    projectId: 'pennant-live',
  });
});

it.each([
  [undefined, null],
  [
    '00000000-1111-2222-3333-444444444444',
    '00000000-1111-2222-3333-444444444444',
  ],
])('reads map key %p as %p', (value, expectedKey) => {
  const config = parseReleaseConfig({
    ...ENVIRONMENT,
    YANDEX_MAPKIT_API_KEY: value,
  });

  expect(config.yandexApiKey).toBe(expectedKey);
});

it('names every missing variable', () => {
  expect(() => parseReleaseConfig({})).toThrow(
    'Invalid .env: FIREBASE_API_KEY is not set; FIREBASE_APP_ID is not set; FIREBASE_PROJECT_ID is not set. See .env.example.',
  );
});

it.each([
  ['FIREBASE_API_KEY', 'unset', 'is not an API key'],
  ['FIREBASE_APP_ID', '1:123456789012:ios:0a1b2c3d', 'is not a web app id'],
  ['FIREBASE_PROJECT_ID', 'demo-pennant', 'is not the id of a real project'],
  ['YANDEX_MAPKIT_API_KEY', 'my-key', 'is not a MapKit key'],
])('rejects %s=%s', (name, value, expectedMessage) => {
  expect(() => parseReleaseConfig({...ENVIRONMENT, [name]: value})).toThrow(
    `${name} ${expectedMessage}`,
  );
});
