export const TIME_AXIS_WIDTH = 54;

/** Space above the first hour, for the upper half of its label. */
export const GRID_TOP_PADDING = 12;

/** Between neighbouring columns and lanes. */
export const CELL_GAP = 6;

/** The grid grows with the text size up to this factor; the List has the same sets at any size. */
export const MAX_GRID_SCALE = 1.5;

/** The label of a wider cell or column slides along it, to stay in view. */
export const MAX_LABEL_WIDTH = 200;

export const AXIS_LABEL_HEIGHT = 32;
