import {
  buildFestivalSource,
  buildLineupRows,
} from '../../tests/support/publisherFixtures';
import {buildFirstVersion} from '../plan/planPublish';
import {formatLineupWarnings} from './lineupReport';

const ROWS = buildLineupRows(2);
const STAGES = [{name: 'Meridian', capacity: 40_000}];

function formatWarnings(rows, stages) {
  const source = buildFestivalSource(rows, {config: {stages}});
  return formatLineupWarnings(source, buildFirstVersion(source)).join('\n');
}

it('has no warnings for a consistent festival', () => {
  expect(formatWarnings(ROWS, STAGES)).toBe('');
});

it.each([
  [
    'stage "Foundry" in festival.json has no sets',
    ROWS,
    [...STAGES, {name: 'Foundry'}],
  ],
  [
    'line 4: this is the only set on stage "Meridain"',
    [...ROWS, 'Odd Hours,Meridain,Sat,20:00,21:00'],
    STAGES,
  ],
  ['there is no main stage', ROWS, []],
  ['read on the 24-hour clock', buildLineupRows(2, '8:00,9:00'), STAGES],
])('warns: %s', (warning, rows, stages) => {
  expect(formatWarnings(rows, stages)).toContain(warning);
});
