import {
  buildFestival,
  parseTime,
} from '../../../tests/support/festivalBuilders';
import {clampTotals} from './reportedTotals';

const EXCESSIVE_TOTALS = {
  stagesVisited: ['foundry'],
  distanceM: 1e9,
  mainStageMinutes: 1e6,
};

it('allows nothing before the festival starts', () => {
  const nowMs = parseTime('20:00', '2027-06-24');

  expect(clampTotals(EXCESSIVE_TOTALS, buildFestival(), nowMs)).toEqual({
    stagesVisited: [],
    distanceM: 0,
    mainStageMinutes: 0,
  });
});

it('stops raising the bounds when the festival ends', () => {
  const nowMs = parseTime('20:00', '2027-07-30');

  expect(clampTotals(EXCESSIVE_TOTALS, buildFestival(), nowMs)).toEqual({
    stagesVisited: ['foundry'],
    distanceM: 777_600,
    mainStageMinutes: 4320,
  });
});

it('keeps totals that are exactly at the bounds', () => {
  const totals = {stagesVisited: [], distanceM: 10_800, mainStageMinutes: 60};

  expect(
    clampTotals(totals, buildFestival(), parseTime('07:00', '2027-06-25')),
  ).toEqual(totals);
});
