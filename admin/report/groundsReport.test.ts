import {
  buildFestivalSource,
  buildLineupRows,
  buildPathFeature,
  buildPointFeature,
} from '../../tests/support/publisherFixtures';
import {buildFirstVersion} from '../plan/planPublish';
import {formatGroundsReport} from './groundsReport';

function formatReport(...features) {
  const source = buildFestivalSource(buildLineupRows(1), {features});
  return formatGroundsReport(source, buildFirstVersion(source)).join('\n');
}

it('names a stage that is missing from the map', () => {
  expect(formatReport(buildPointFeature('water', 'Tap', [0, 0]))).toContain(
    'Stages missing from the map (1):\n  Meridian',
  );
});

it('names a map stage that the lineup lacks', () => {
  expect(formatReport(buildPointFeature('stage', 'Main', [0, 0]))).toContain(
    'groundsFeatureName (1):\n  Main',
  );
});

it('names the paths outside the longest network', () => {
  const report = formatReport(
    buildPathFeature('Jetty', [0, 50], [40, 50]),
    buildPathFeature('Avenue', [0, 0], [500, 0]),
  );

  expect(report).toContain(
    'from the main network (1):\n  Jetty: 40 m near 52.00045',
  );
});
