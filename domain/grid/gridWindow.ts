import {
  getTimeY,
  type GridCell,
  type GridColumn,
  type GridLayout,
  type Rectangle,
} from './gridLayout';

/** About as many columns as a phone shows. */
const LEADING_COLUMN_COUNT = 3;

/** The part of the grid that is mounted. It changes in steps, so that most scroll frames leave it equal. */
export interface GridWindow {
  firstColumnIndex: number;
  lastColumnIndex: number;
  top: number;
  bottom: number;
}

/** An hour before `nowMs`. Without a current time, the hour in which the biggest stages open. */
export function getOpeningY(
  {axis, columns, height}: GridLayout,
  nowMs: number | null,
): number {
  if (nowMs !== null) {
    return Math.max(
      0,
      Math.min(getTimeY(axis, nowMs), height) - axis.hourHeight,
    );
  }
  const firstCellY = Math.min(
    ...columns
      .slice(0, LEADING_COLUMN_COUNT)
      .map(({cells}) => cells[0]?.y ?? 0),
  );
  return firstCellY - (firstCellY % axis.hourHeight);
}

function findColumnIndex(columns: readonly GridColumn[], x: number): number {
  const index = columns.findIndex(column => x < column.x + column.width);
  return index < 0 ? columns.length - 1 : index;
}

/** `viewport` with one column and one hour of overscan on each side. */
export function getGridWindow(
  {axis, columns}: GridLayout,
  {x, y, width, height}: Rectangle,
): GridWindow {
  const step = axis.hourHeight / 2;
  return {
    firstColumnIndex: Math.max(0, findColumnIndex(columns, x) - 1),
    lastColumnIndex: findColumnIndex(columns, x + width) + 1,
    top: Math.floor(y / step) * step - axis.hourHeight,
    bottom: Math.ceil((y + height) / step) * step + axis.hourHeight,
  };
}

export function listWindowColumns(
  {columns}: GridLayout,
  {firstColumnIndex, lastColumnIndex}: GridWindow,
): GridColumn[] {
  return columns.slice(firstColumnIndex, lastColumnIndex + 1);
}

/** Column by column and in time order, which is also the order for screen readers. */
export function listWindowCells(
  layout: GridLayout,
  gridWindow: GridWindow,
): GridCell[] {
  return listWindowColumns(layout, gridWindow).flatMap(({cells}) =>
    cells.filter(
      ({y, height}) => y < gridWindow.bottom && y + height > gridWindow.top,
    ),
  );
}
