import type {SetSlot} from './schemas';

export function isSameSlot(first: SetSlot, second: SetSlot): boolean {
  return (
    first.stageId === second.stageId &&
    first.start === second.start &&
    first.end === second.end
  );
}
