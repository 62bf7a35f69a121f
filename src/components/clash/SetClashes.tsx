import {type ReactElement, useState} from 'react';

import {joinDetails} from '../../../domain/text/textFormat';
import {describeClashStatus} from '../../../domain/timeline/clashText';
import {getOtherEntry, needsResolution} from '../../../domain/timeline/plan';
import {useAppSelector} from '../../hooks/store';
import {selectNowMinuteMs} from '../../state/device/slice';
import {selectSetClashes} from '../../state/favourites/clashSelectors';
import {useTheme} from '../../theme/useTheme';
import {Card} from '../Card';
import {IncrementalChildren} from '../IncrementalChildren';
import {ListRow} from '../ListRow';
import {ClashSheet} from './ClashSheet';

const CARDS_PER_FRAME = 3;

interface SetClashesProps {
  setId: string;
}

/** One card for each clash of a starred set, which opens the decision sheet. */
export function SetClashes({setId}: SetClashesProps): ReactElement {
  const {colors} = useTheme();
  const clashes = useAppSelector(state => selectSetClashes(state, setId));
  const nowMs = useAppSelector(selectNowMinuteMs);
  const [openClashId, setOpenClashId] = useState<string | null>(null);
  const openClash = clashes.find(clash => clash.id === openClashId);

  return (
    <>
      <IncrementalChildren batchSize={CARDS_PER_FRAME}>
        {clashes.map(clash => {
          const {artist, stage} = getOtherEntry(clash, setId);
          const color = needsResolution(clash, nowMs)
            ? colors.danger
            : undefined;
          return (
            <Card key={clash.id} tintColor={color}>
              <ListRow
                icon={clash.isUnresolved ? 'alert' : 'check-circle-outline'}
                color={color}
                title={`Clashes with ${artist.name}`}
                subtitle={joinDetails([
                  `${clash.overlapMinutes} min overlap`,
                  describeClashStatus(clash) ?? stage.name,
                ])}
                onPress={() => setOpenClashId(clash.id)}
              />
            </Card>
          );
        })}
      </IncrementalChildren>
      {openClash && (
        <ClashSheet clash={openClash} onClose={() => setOpenClashId(null)} />
      )}
    </>
  );
}
