import {type Box, intersectsBox} from '../box';

export interface CollisionIndex {
  addBox(box: Box): void;
  hasCollision(box: Box): boolean;
}

/** Buckets boxes into horizontal rows, so that a test compares with a few boxes instead of all. */
export function createCollisionIndex(rowHeight: number): CollisionIndex {
  const boxesByRow = new Map<number, Box[]>();
  const getRow = (y: number): number => Math.floor(y / rowHeight);
  return {
    addBox: box => {
      for (let row = getRow(box.minY); row <= getRow(box.maxY); row += 1) {
        const boxes = boxesByRow.get(row) ?? [];
        boxes.push(box);
        boxesByRow.set(row, boxes);
      }
    },
    hasCollision: box => {
      const isOverlapping = (other: Box): boolean => intersectsBox(other, box);
      for (let row = getRow(box.minY); row <= getRow(box.maxY); row += 1) {
        if (boxesByRow.get(row)?.some(isOverlapping)) {
          return true;
        }
      }
      return false;
    },
  };
}
