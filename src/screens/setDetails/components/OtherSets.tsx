import {type ReactElement, useState} from 'react';

import {
  getLineupEntry,
  type LineupEntry,
} from '../../../../domain/festival/lineupEntry';
import {moveFinishedSetsLast} from '../../../../domain/lineup/setPhase';
import {
  formatDayAndTimeRange,
  formatSetDate,
} from '../../../../domain/lineup/setText';
import {formatCount} from '../../../../domain/text/textFormat';
import {Button} from '../../../components/Button';
import {IncrementalChildren} from '../../../components/IncrementalChildren';
import {SectionLabel} from '../../../components/SectionLabel';
import {SetCard} from '../../../components/sets/SetCard';
import {useAppSelector} from '../../../hooks/store';
import {useFestivalPack} from '../../../hooks/useFestivalPack';
import {selectNowMinuteMs} from '../../../state/device/slice';
import {
  selectLineupIndex,
  selectSetsByArtistId,
} from '../../../state/festival/selectors';

const CARDS_PER_FRAME = 2;
const INITIAL_SET_COUNT = 4;

interface OtherSetsProps {
  entry: LineupEntry;
}

/** The artist's other sets. Renders nothing when there are none. */
export function OtherSets({entry}: OtherSetsProps): ReactElement | null {
  const {festival} = useFestivalPack();
  const index = useAppSelector(selectLineupIndex);
  const nowMs = useAppSelector(selectNowMinuteMs);
  const artistSets = useAppSelector(selectSetsByArtistId).get(entry.artist.id);
  const [isExpanded, setIsExpanded] = useState(false);

  const otherSets = moveFinishedSetsLast(artistSets ?? [], nowMs).filter(
    set => set.id !== entry.set.id,
  );
  if (otherSets.length === 0) {
    return null;
  }
  const shownSets = isExpanded
    ? otherSets
    : otherSets.slice(0, INITIAL_SET_COUNT);
  const hiddenCount = otherSets.length - shownSets.length;
  return (
    <>
      <SectionLabel label="Also playing" />
      <IncrementalChildren batchSize={CARDS_PER_FRAME}>
        {shownSets.map(set => {
          const otherEntry = getLineupEntry(index, set);
          const title = formatDayAndTimeRange(festival, set, 'long');
          const stageName = otherEntry.stage.name;
          return (
            <SetCard
              key={set.id}
              entry={otherEntry}
              title={title}
              details={[formatSetDate(festival, set), stageName]}
              accessibilityLabel={`${title}, ${stageName}`}
            />
          );
        })}
      </IncrementalChildren>
      {hiddenCount > 0 && (
        <Button
          label={`Show ${formatCount(hiddenCount, 'more set')}`}
          variant="text"
          size="compact"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}
