import {type ReactElement, useEffect} from 'react';

import type {Gap} from '../../../../domain/timeline/gapSuggestions';
import {ClashSheet} from '../../../components/clash/ClashSheet';
import {useAppSelector} from '../../../hooks/store';
import {selectUnresolvedClashes} from '../../../state/favourites/clashSelectors';
import {selectPlan} from '../../../state/favourites/selectors';
import {GapSheet} from './GapSheet';

export type SheetRequest =
  | {kind: 'gap'; gap: Gap}
  | {kind: 'clash'; clashId: string}
  | {kind: 'unresolvedClashes'};

interface TimelineSheetProps {
  request: SheetRequest;
  date: string;
  onClose(): void;
}

export function TimelineSheet({
  request,
  date,
  onClose,
}: TimelineSheetProps): ReactElement | null {
  const plan = useAppSelector(selectPlan);
  const unresolvedClashes = useAppSelector(state =>
    selectUnresolvedClashes(state, date),
  );
  const clashes =
    request.kind === 'clash'
      ? plan.clashes.filter(({id}) => id === request.clashId)
      : unresolvedClashes;
  const [clash] = clashes;
  const isFinished = request.kind !== 'gap' && !clash;

  // One choice can settle all remaining clashes, and a lineup update can remove the open one.
  useEffect(() => {
    if (isFinished) {
      onClose();
    }
  }, [isFinished, onClose]);

  if (request.kind === 'gap') {
    return <GapSheet gap={request.gap} onClose={onClose} />;
  }
  return clash ? (
    <ClashSheet
      clash={clash}
      remainingCount={clashes.length}
      onClose={onClose}
    />
  ) : null;
}
