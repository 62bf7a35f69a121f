import {findDevelopmentSources, findUnlinkedPackages} from './checkPhoneRules';

describe('findUnlinkedPackages', () => {
  it('names a package that is linked on one platform only', () => {
    const dependencies = {
      portable: {platforms: {android: {}, ios: {}}},
      'ios-only': {platforms: {android: null, ios: {}}},
    };

    expect(findUnlinkedPackages({dependencies})).toEqual(['ios-only']);
  });
});

describe('findDevelopmentSources', () => {
  it.each(['dev/fakes/a.ts', 'tests/support/a.ts', 'bench/a.ts'])(
    'names %s',
    source => {
      const sources = ['/app/index.js', `/app/${source}`];

      expect(findDevelopmentSources({sources}, '/app')).toEqual([source]);
    },
  );

  it.each([
    '/dev/app/index.js',
    '/dev/app/devices/a.ts',
    '/dev/app/node_modules/library/dev/a.js',
  ])('accepts %s', source => {
    expect(findDevelopmentSources({sources: [source]}, '/dev/app')).toEqual([]);
  });
});
