import {groupByKey} from '../collections';
import type {LineupEntry} from '../festival/lineupEntry';
import type {Stage} from '../festival/schemas';
import {getHourStart} from '../lineup/dayList';
import type {FestivalZone} from '../time/festivalCalendar';
import {HOUR_MS, MINUTE_MS, type TimeInterval} from '../time/units';
import {assignLanes} from './lanes';

export const SLOT_MS = 15 * MINUTE_MS;

const HOUR_HEIGHT = 144;
const MIN_COLUMN_WIDTH = 128;
const MIN_LANE_WIDTH = 96;
/** A shorter set is drawn this long, so that its name fits. */
const MIN_CELL_DURATION_MS = 10 * MINUTE_MS;

/** In points, from the top left corner of the grid's content. */
export interface Rectangle {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface GridCell extends Rectangle {
  key: string;
  entry: LineupEntry;
}

export interface GridColumn {
  stage: Stage;
  stageRank: number;
  x: number;
  width: number;
  cells: GridCell[];
}

/** Whole hours, from before the first set to after the last. */
export interface TimeAxis extends TimeInterval {
  hourHeight: number;
}

export interface GridLayout {
  axis: TimeAxis;
  /** The stages that have a set, by capacity, biggest first. */
  columns: GridColumn[];
  width: number;
  height: number;
}

interface GridOptions {
  /** Enlarges the grid for large text. */
  scale: number;
  /** A few columns widen to fill this. */
  minWidth: number;
}

interface DrawnEntry extends TimeInterval {
  entry: LineupEntry;
}

export function getTimeY(axis: TimeAxis, timeMs: number): number {
  return ((timeMs - axis.start) * axis.hourHeight) / HOUR_MS;
}

/** Every multiple of `stepMs` on the axis, including both ends. */
export function listAxisTimes(axis: TimeAxis, stepMs: number): number[] {
  return Array.from(
    {length: Math.floor((axis.end - axis.start) / stepMs) + 1},
    (_, index) => axis.start + index * stepMs,
  );
}

function createTimeAxis(
  festival: FestivalZone,
  intervals: readonly TimeInterval[],
  scale: number,
): TimeAxis {
  const firstStart = intervals[0]?.start ?? 0;
  const lastEnd = intervals.reduce(
    (latest, {end}) => Math.max(latest, end),
    firstStart,
  );
  const start = getHourStart(festival, firstStart);
  const hourCount = Math.ceil((lastEnd - start) / HOUR_MS);
  return {
    start,
    end: start + hourCount * HOUR_MS,
    hourHeight: HOUR_HEIGHT * scale,
  };
}

function layOutCells(
  drawnEntries: readonly DrawnEntry[],
  x: number,
  axis: TimeAxis,
  {scale, minWidth}: GridOptions,
): Pick<GridColumn, 'width' | 'cells'> {
  const lanes = assignLanes(drawnEntries);
  const maxLaneCount = Math.max(...lanes.map(lane => lane.laneCount));
  const width = Math.max(
    minWidth,
    MIN_COLUMN_WIDTH * scale,
    maxLaneCount * MIN_LANE_WIDTH * scale,
  );
  const cells = lanes.map(({item, laneIndex, laneCount}) => {
    const y = getTimeY(axis, item.start);
    return {
      key: item.entry.set.id,
      entry: item.entry,
      x: x + (laneIndex * width) / laneCount,
      y,
      width: width / laneCount,
      height: getTimeY(axis, item.end) - y,
    };
  });
  return {width, cells};
}

/** `entries` are one day's sets in time order. */
export function createGridLayout(
  festival: FestivalZone,
  entries: readonly LineupEntry[],
  {scale, minWidth}: GridOptions,
): GridLayout {
  const drawnEntries = entries.map(entry => ({
    entry,
    start: entry.set.start,
    end: Math.max(entry.set.end, entry.set.start + MIN_CELL_DURATION_MS),
  }));
  const axis = createTimeAxis(festival, drawnEntries, scale);
  const stageGroups = Array.from(
    groupByKey(drawnEntries, ({entry}) => entry.stage),
    ([stage, stageEntries]) => ({
      stage,
      stageRank: stageEntries[0]?.entry.stageRank ?? 0,
      stageEntries,
    }),
  ).sort((first, second) => first.stageRank - second.stageRank);

  const columns: GridColumn[] = [];
  let x = 0;
  for (const {stage, stageRank, stageEntries} of stageGroups) {
    const {width, cells} = layOutCells(stageEntries, x, axis, {
      scale,
      minWidth: minWidth / stageGroups.length,
    });
    columns.push({stage, stageRank, x, width, cells});
    x += width;
  }
  return {axis, columns, width: x, height: getTimeY(axis, axis.end)};
}
