import type {FestivalPack} from '../../domain/festival/schemas';
import {formatCount} from '../../domain/text/textFormat';
import {PublisherError} from '../errors';
import {formatGroundsReport} from '../report/groundsReport';
import {
  formatInvalidRows,
  formatLineupWarnings,
  formatSummary,
} from '../report/lineupReport';
import {
  type FestivalSource,
  readFestivalSource,
} from '../source/readFestivalSource';
import {type CommandContext, joinLines} from './commandContext';

export interface SourceOptions {
  skipInvalidRows?: boolean;
}

/** Reads `directory` and lists its invalid rows, which stop the command unless they may be skipped. */
export function readCheckedSource(
  directory: string,
  {skipInvalidRows}: SourceOptions,
  context: CommandContext,
): FestivalSource {
  const source = readFestivalSource(directory);
  const {entries, invalidRows} = source.lineup;
  context.writeError(joinLines(formatInvalidRows(invalidRows)));
  if (entries.length === 0) {
    throw new PublisherError(`${directory}: the lineup has no valid rows`);
  }
  if (invalidRows.length > 0 && !skipInvalidRows) {
    throw new PublisherError(
      `${formatCount(invalidRows.length, 'invalid row')}; correct the lineup or pass --skip-invalid-rows`,
    );
  }
  return source;
}

export function formatSourceReport(
  source: FestivalSource,
  pack: FestivalPack,
): string {
  return joinLines([
    ...formatGroundsReport(source, pack),
    ...formatLineupWarnings(source, pack),
    formatSummary(source, pack),
  ]);
}
