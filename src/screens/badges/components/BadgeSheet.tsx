import type {ReactElement} from 'react';

import {formatMetric} from '../../../../domain/stats/badgeText';
import type {BadgeKind} from '../../../../domain/stats/schemas';
import {Card} from '../../../components/Card';
import {ListRow} from '../../../components/ListRow';
import {Sheet} from '../../../components/sheet/Sheet';
import {SheetHeader} from '../../../components/sheet/SheetHeader';
import {useAppSelector} from '../../../hooks/store';
import {useFestivalPack} from '../../../hooks/useFestivalPack';
import {selectOwnTotals} from '../../../state/stats/selectors';
import {useBadge} from '../useBadge';
import {Medal} from './Medal';
import {StageChips} from './StageChips';

const COUNTING_RULES: Record<BadgeKind, string> = {
  explorer: 'A stage counts as soon as you step inside its outline on the map.',
  marathon: 'Only walking counts. Standing still and riding the shuttle don’t.',
  mainstage_devotee: 'Every visit adds up, across all of the festival’s days.',
};

interface BadgeSheetProps {
  kind: BadgeKind;
  onClose(): void;
}

export function BadgeSheet({kind, onClose}: BadgeSheetProps): ReactElement {
  const badge = useBadge(kind);
  const {stagesVisited} = useAppSelector(selectOwnTotals);
  const mappedStages = useFestivalPack().stages.filter(stage => stage.centroid);
  return (
    <Sheet label={badge.name} onClose={onClose}>
      <SheetHeader
        leading={<Medal badge={badge} size={68} />}
        overline={badge.statusText}
        title={badge.name}
        subtitle={badge.goal}
      />
      <Card>
        <ListRow
          icon="counter"
          title={`${formatMetric(kind, badge.value)} so far`}
          subtitle={COUNTING_RULES[kind]}
        />
      </Card>
      {kind === 'explorer' && (
        <StageChips
          label="Still to visit"
          stages={mappedStages.filter(({id}) => !stagesVisited.includes(id))}
          onNavigate={onClose}
        />
      )}
      {kind === 'mainstage_devotee' && (
        <StageChips
          label="Main stage"
          stages={mappedStages.filter(stage => stage.isMainStage)}
          onNavigate={onClose}
        />
      )}
    </Sheet>
  );
}
