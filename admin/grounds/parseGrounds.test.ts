import {
  buildFeature,
  buildPointFeature,
} from '../../tests/support/publisherFixtures';
import {parseGrounds} from './parseGrounds';

const VALID_FEATURE = buildPointFeature('water', 'Tap', [0, 0]);

function parseFeatures(features, crsName?) {
  const crs = crsName && {type: 'name', properties: {name: crsName}};
  return parseGrounds(
    {type: 'FeatureCollection', crs, features},
    'grounds.geojson',
  );
}

it('normalises the kind and drops the altitude', () => {
  const feature = buildFeature(' Water', '', {
    type: 'Point',
    coordinates: [-2, 52, 80],
  });

  expect(parseFeatures([feature])).toEqual([
    {
      kind: 'water',
      name: null,
      geometry: {type: 'Point', coordinates: [-2, 52]},
    },
  ]);
});

it.each(['urn:ogc:def:crs:OGC:1.3:CRS84', 'EPSG:4326'])(
  'accepts the coordinate system %s',
  crsName => {
    expect(parseFeatures([VALID_FEATURE], crsName)).toHaveLength(1);
  },
);

it('rejects another coordinate system by name', () => {
  expect(() => parseFeatures([VALID_FEATURE], 'EPSG:27700')).toThrow(
    'grounds.geojson: coordinate system "EPSG:27700" is not WGS 84',
  );
});

it.each([
  ['bar', [359000, 139000], 'coordinates [359000, 139000] are not WGS 84'],
  [
    'bar',
    [52, -2],
    'coordinates [52, -2] are 7836.9 km from the rest of the grounds',
  ],
  ['pub', [-2, 52], 'properties.kind: Invalid option'],
  ['lake', [-2, 52], 'kind "lake" cannot be a Point'],
  ['path', [-2, 52], 'kind "path" cannot be a Point'],
])('rejects a %s at %j by name', (kind, coordinates, message) => {
  const feature = buildFeature(kind, 'Mill', {type: 'Point', coordinates});

  expect(() => parseFeatures([VALID_FEATURE, VALID_FEATURE, feature])).toThrow(
    `grounds.geojson features[2] "Mill": ${message}`,
  );
});
