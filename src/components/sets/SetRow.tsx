import {memo, type ReactElement} from 'react';

import {formatDayAndTimeRange} from '../../../domain/lineup/setText';
import {formatTimeRange} from '../../../domain/time/timeFormat';
import {useAppSelector} from '../../hooks/store';
import {useFestivalPack} from '../../hooks/useFestivalPack';
import {selectLineupEntry} from '../../state/festival/selectors';
import {HighlightedName} from './HighlightedName';
import {SetCard} from './SetCard';

interface SetRowProps {
  setId: string;
  isDayShown?: boolean;
  /** A search query to highlight in the artist's name. */
  query?: string;
}

export const SetRow = memo(function SetRowContent({
  setId,
  isDayShown,
  query,
}: SetRowProps): ReactElement | null {
  const {festival} = useFestivalPack();
  const entry = useAppSelector(state => selectLineupEntry(state, setId));
  if (!entry) {
    return null;
  }
  const {set, artist, stage} = entry;
  const timeText = isDayShown
    ? formatDayAndTimeRange(festival, set, 'short')
    : formatTimeRange(festival, set);
  return (
    <SetCard
      entry={entry}
      title={
        query ? (
          <HighlightedName name={artist.name} query={query} />
        ) : (
          artist.name
        )
      }
      // The match can be at the end of a long name.
      isTitleWhole={query !== undefined}
      details={[stage.name, timeText]}
      accessibilityLabel={`${artist.name}, ${stage.name}, ${timeText}`}
    />
  );
});
