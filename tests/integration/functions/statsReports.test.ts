import {MINUTE_MS} from '../../../domain/time/units';
import {reportStats} from '../../../functions/src/stats/statsReports';
import {buildFestival, parseTime} from '../../support/festivalBuilders';
import {
  buildCall,
  closeProject,
  linkFriends,
  NOW_MS,
  readField,
  resetProject,
  writeDocuments,
} from '../support/testProject';

const STAGE_IDS = ['meridian', 'foundry', 'orchard', 'lantern', 'hollow'];

function reportTotals(
  totals: object,
  nowMs = NOW_MS,
  festivalId = 'harrowfield',
) {
  return reportStats(buildCall('alex', nowMs), {
    festivalId,
    totals: {stagesVisited: [], distanceM: 0, mainStageMinutes: 0, ...totals},
  });
}

beforeEach(async () => {
  await resetProject(['alex', 'mina']);
  await writeDocuments({
    'festivals/harrowfield': buildFestival(),
    'festivals/neon-mesa': buildFestival({id: 'neon-mesa'}),
    'stages/neon-mesa_mirage': {id: 'mirage'},
    ...Object.fromEntries(
      STAGE_IDS.map(id => [`stages/harrowfield_${id}`, {id}]),
    ),
  });
});
afterAll(closeProject);

describe('merging', () => {
  const earlierTotals = {
    stagesVisited: ['meridian'],
    distanceM: 400,
    mainStageMinutes: 10,
  };
  const laterTotals = {
    stagesVisited: ['meridian', 'foundry'],
    distanceM: 900,
    mainStageMinutes: 25,
  };

  it.each([
    ['in order', [earlierTotals, laterTotals]],
    ['out of order', [laterTotals, earlierTotals]],
    ['twice', [laterTotals, laterTotals]],
  ])(
    'gives the later totals when reports arrive %s',
    async (_order, [firstTotals, secondTotals]) => {
      await reportTotals(firstTotals);

      const {stats} = await reportTotals(secondTotals);

      expect(stats).toMatchObject(laterTotals);
    },
  );

  it('keeps the stages of two concurrent reports', async () => {
    await Promise.all([
      reportTotals({stagesVisited: ['meridian']}),
      reportTotals({stagesVisited: ['foundry']}),
    ]);

    const stageIds = await readField('stats/alex_harrowfield', 'stagesVisited');
    expect(stageIds.sort()).toEqual(['foundry', 'meridian']);
  });

  it('keeps separate totals per festival', async () => {
    await reportTotals(laterTotals);

    const {stats} = await reportTotals({distanceM: 5}, NOW_MS, 'neon-mesa');

    expect(stats).toMatchObject({
      stagesVisited: [],
      distanceM: 5,
      mainStageMinutes: 0,
    });
  });
});

it('drops repeated stage ids and those that the festival does not have', async () => {
  const {stats} = await reportTotals({
    stagesVisited: ['foundry', 'foundry', 'mirage', 'unknown'],
  });

  expect(stats.stagesVisited).toEqual(['foundry']);
});

it('bounds the totals by the festival time elapsed', async () => {
  const {stats} = await reportTotals(
    {distanceM: 50_000, mainStageMinutes: 500},
    parseTime('06:10', '2027-06-25'),
  );

  expect(stats).toMatchObject({distanceM: 1800, mainStageMinutes: 10});
});

it('refuses a festival that is not published', async () => {
  await expect(reportTotals({}, NOW_MS, 'unknown')).rejects.toMatchObject({
    code: 'failed-precondition',
  });
});

it.each([
  [{stagesVisited: STAGE_IDS.slice(0, 4)}, []],
  [{stagesVisited: STAGE_IDS}, ['explorer']],
  [{distanceM: 9999.9}, []],
  [{distanceM: 10_000}, ['marathon']],
  [{mainStageMinutes: 179}, []],
  [{mainStageMinutes: 180}, ['mainstage_devotee']],
  [
    {distanceM: 10_000, mainStageMinutes: 180},
    ['marathon', 'mainstage_devotee'],
  ],
])('the totals %j earn the badges %j', async (totals, expectedKinds) => {
  const {badges} = await reportTotals(totals);

  expect(badges.map(badge => badge.kind)).toEqual(expectedKinds);
});

it('awards a badge once', async () => {
  await reportTotals({distanceM: 10_000});

  const {badges} = await reportTotals({distanceM: 11_000}, NOW_MS + MINUTE_MS);

  expect(badges).toEqual([
    {
      uid: 'alex',
      festivalId: 'harrowfield',
      kind: 'marathon',
      awardedAt: NOW_MS,
    },
  ]);
});

it.each(['stats/alex_harrowfield', 'badges/alex_harrowfield_marathon'])(
  'shares %s with current friends',
  async path => {
    await linkFriends('alex', 'mina');

    await reportTotals({distanceM: 10_000});

    expect(await readField(path, 'readerUids')).toEqual(['mina']);
  },
);
