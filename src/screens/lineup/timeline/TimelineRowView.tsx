import {type ReactElement, useDeferredValue} from 'react';

import type {TimelineRow} from '../../../../domain/timeline/timelineRow';
import {ClashBar} from './ClashBar';
import {GapCard} from './GapCard';
import {LaterVisitCard} from './LaterVisitCard';
import {OverlapGroupCard} from './OverlapGroupCard';
import {TimeColumnRow} from './TimeColumnRow';
import {TimelinePinCard} from './TimelinePinCard';
import {TimelineSetCard} from './TimelineSetCard';
import type {SheetRequest} from './TimelineSheet';
import {TransferLine} from './TransferLine';

interface TimelineRowViewProps {
  row: TimelineRow;
  onOpenSheet(request: SheetRequest): void;
}

export function TimelineRowView({
  row: latestRow,
  onOpenSheet,
}: TimelineRowViewProps): ReactElement {
  // A new plan updates the row in a background render; a recycled row must change at once.
  const deferredRow = useDeferredValue(latestRow);
  const row = deferredRow.key === latestRow.key ? deferredRow : latestRow;
  switch (row.kind) {
    case 'set':
      return (
        <TimeColumnRow start={row.entry.set.start} end={row.entry.set.end}>
          <TimelineSetCard entry={row.entry} />
        </TimeColumnRow>
      );
    case 'laterVisit':
      return (
        <TimeColumnRow start={row.visit.arrivalTime}>
          <LaterVisitCard visit={row.visit} isReturn={row.isReturn} />
        </TimeColumnRow>
      );
    case 'transfer':
      return (
        <TimeColumnRow>
          <TransferLine visit={row.visit} isOriginNamed={row.isOriginNamed} />
        </TimeColumnRow>
      );
    case 'clash':
      return (
        <TimeColumnRow>
          <ClashBar
            clash={row.clash}
            otherEntry={row.otherEntry}
            onPress={() => onOpenSheet({kind: 'clash', clashId: row.clash.id})}
          />
        </TimeColumnRow>
      );
    case 'overlapGroup':
      return <OverlapGroupCard entries={row.entries} />;
    case 'gap':
      return (
        <TimeColumnRow>
          <GapCard
            gap={row.gap}
            onPress={() => onOpenSheet({kind: 'gap', gap: row.gap})}
          />
        </TimeColumnRow>
      );
    case 'pin':
      return (
        <TimeColumnRow start={row.meetAt}>
          <TimelinePinCard pinId={row.pinId} />
        </TimeColumnRow>
      );
  }
}
