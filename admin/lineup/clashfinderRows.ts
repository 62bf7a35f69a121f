import {z} from 'zod';

import {cleanText} from '../names';
import {parseWithSchema} from '../source/sourceFiles';
import {assertRowCount, type LineupRow} from './lineupRow';

/** Clashfinder exports angle brackets as HTML entities. */
function unescapeBrackets(text: string): string {
  return text.replaceAll('&lt;', '<').replaceAll('&gt;', '>');
}

/** A missing value invalidates its event, not the file. */
const cellSchema = z
  .string()
  .nullish()
  .transform(text => cleanText(unescapeBrackets(text ?? '')));

const clashfinderSchema = z.object({
  locations: z.array(
    z.object({
      name: cellSchema,
      events: z.array(
        z.object({name: cellSchema, start: cellSchema, end: cellSchema}),
      ),
    }),
    'expected the list of stages of a Clashfinder export',
  ),
});

/** An event's `short` name is not used as its id, because Clashfinder renumbers it between exports. */
export function parseClashfinderRows(
  json: unknown,
  filePath: string,
): LineupRow[] {
  const {locations} = parseWithSchema(clashfinderSchema, json, filePath);
  const rows = locations.flatMap((stage, stageIndex) =>
    stage.events.map(({name, start, end}, eventIndex) => ({
      location: `${filePath} locations[${stageIndex}].events[${eventIndex}]`,
      cells: {artist: name, stage: stage.name, start, end},
    })),
  );
  assertRowCount(rows.length, filePath);
  return rows;
}
