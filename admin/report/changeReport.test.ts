import {buildFestivalSource} from '../../tests/support/publisherFixtures';
import {buildFirstVersion, planPublish} from '../plan/planPublish';
import {listSetChanges} from '../plan/setChanges';
import {formatSetChanges} from './changeReport';

const OPTIONS = {header: 'artist,stage,date,time,cancelled'};
const ROW = 'Edi Blue,Foundry,Sat,20:00-21:00';
const SLOT_TEXT = 'Sat 26 Jun 20:00–21:00, Foundry';

it.each([
  ['Added', [ROW], [ROW, 'MØ,Foundry,Sat,20:00-21:00'], `MØ: ${SLOT_TEXT}`],
  [
    'Moved',
    [ROW],
    ['Edi Blue,Orchard,Sat,01:00-02:00'],
    `Edi Blue: ${SLOT_TEXT} → Sat night 26 Jun 01:00–02:00, Orchard`,
  ],
  [
    'Renamed',
    [ROW],
    [ROW.replace('Edi', 'Edie')],
    `Edi Blue → Edie Blue: ${SLOT_TEXT}`,
  ],
  ['Cancelled', [ROW], [`${ROW},yes`], `Edi Blue: ${SLOT_TEXT}`],
  ['Reinstated', [`${ROW},yes`], [ROW], `Edi Blue: ${SLOT_TEXT}`],
])('lists a set under %s', (heading, publishedRows, nextRows, expectedLine) => {
  const published = buildFirstVersion(
    buildFestivalSource(publishedRows, OPTIONS),
  );
  const {next} = planPublish(
    buildFestivalSource(nextRows, OPTIONS),
    published,
    0,
  );

  expect(
    formatSetChanges(listSetChanges(published, next), next.festival),
  ).toEqual([`${heading} (1):`, `  ${expectedLine}`, '']);
});
