import {groupByKey} from '../../domain/collections';
import type {FestivalRecords} from '../../domain/festival/schemas';
import {formatCount} from '../../domain/text/textFormat';
import {toWallClockMs} from '../../domain/time/festivalCalendar';
import {DAY_MS, HOUR_MS} from '../../domain/time/units';
import type {InvalidRow} from '../lineup/parseLineup';
import {getNameKey} from '../names';
import type {FestivalSource} from '../source/readFestivalSource';
import {formatSection} from './formatSection';

export function formatInvalidRows(rows: readonly InvalidRow[]): string[] {
  return formatSection(
    'Invalid rows',
    rows.map(({location, cells, cause}) =>
      cells.artist
        ? `${location} (${cells.artist}): ${cause}`
        : `${location}: ${cause}`,
    ),
  );
}

function listStageWarnings({config, lineup}: FestivalSource): string[] {
  const entriesByStage = groupByKey(lineup.entries, entry =>
    getNameKey(entry.stageName),
  );
  const unusedStages = config.stages.filter(
    ({name}) => !entriesByStage.has(getNameKey(name)),
  );
  const soleEntries = [...entriesByStage.values()]
    .filter(entries => entries.length === 1)
    .flat();
  return [
    ...unusedStages.map(
      ({name}) => `stage "${name}" in festival.json has no sets`,
    ),
    ...soleEntries.map(
      ({location, stageName}) =>
        `${location}: this is the only set on stage "${stageName}"; check the spelling`,
    ),
  ];
}

export function formatLineupWarnings(
  source: FestivalSource,
  {stages}: FestivalRecords,
): string[] {
  const {config, lineup} = source;
  const warnings = listStageWarnings(source);
  if (!stages.some(stage => stage.isMainStage)) {
    warnings.push(
      'there is no main stage; give a stage a capacity or isMainStage in festival.json',
    );
  }
  const hasAfternoonSet = lineup.entries.some(
    ({start}) => toWallClockMs(config, start) % DAY_MS >= 13 * HOUR_MS,
  );
  if (!hasAfternoonSet) {
    warnings.push(
      'no set starts between 13:00 and midnight; times without am or pm are read on the 24-hour clock',
    );
  }
  return formatSection('Warnings', warnings);
}

/** Counts what the files list, which excludes the sets and stages retained from earlier versions. */
export function formatSummary(
  {config, lineup}: FestivalSource,
  {facilities, pathEdges}: FestivalRecords,
): string {
  const stageIds = new Set(lineup.entries.map(entry => entry.stageId));
  const counts = [
    `${formatCount(lineup.entries.length, 'set')} on ${formatCount(stageIds.size, 'stage')}`,
    formatCount(facilities.length, 'facility', 'facilities'),
    formatCount(pathEdges.length, 'path segment'),
    formatCount(lineup.invalidRows.length, 'invalid row'),
    formatCount(lineup.duplicateRowCount, 'duplicate row'),
  ];
  return `${config.name}: ${counts.join(', ')}`;
}
