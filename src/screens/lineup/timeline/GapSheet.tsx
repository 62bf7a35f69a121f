import {type ReactElement, useState} from 'react';

import {formatTimeRange} from '../../../../domain/time/timeFormat';
import type {Gap} from '../../../../domain/timeline/gapSuggestions';
import {Sheet} from '../../../components/sheet/Sheet';
import {SheetHeader} from '../../../components/sheet/SheetHeader';
import {StateMessage} from '../../../components/StateMessage';
import {useAppSelector} from '../../../hooks/store';
import {useFestivalPack} from '../../../hooks/useFestivalPack';
import {selectPlan} from '../../../state/favourites/selectors';
import {selectGapSuggestions} from '../../../state/favourites/timelineSelectors';
import {useTheme} from '../../../theme/useTheme';
import {SuggestionList} from './SuggestionList';

interface GapSheetProps {
  gap: Gap;
  onClose(): void;
}

export function GapSheet({gap, onClose}: GapSheetProps): ReactElement {
  const {colors} = useTheme();
  const {festival} = useFestivalPack();
  const plan = useAppSelector(selectPlan);
  // Fixed on opening, so that starring a suggestion neither removes nor reorders rows.
  const [initialFavourites] = useState(plan.entries);
  const {wholeSets, partialSets} = useAppSelector(state =>
    selectGapSuggestions(state, gap, initialFavourites),
  );

  return (
    <Sheet label="What’s on" onClose={onClose}>
      <SheetHeader
        overline={`Free ${formatTimeRange(festival, gap)}`}
        overlineColor={colors.accent}
        title="What’s on"
        subtitle="With time to walk there, and on to your next set."
      />
      <SuggestionList label="Fits your gap" entries={wholeSets} />
      <SuggestionList label="Catch part of" entries={partialSets} />
      {wholeSets.length + partialSets.length === 0 && (
        <StateMessage
          icon="silverware-fork-knife"
          title="Nothing fits this gap"
          message="A good time for food, water or a rest."
          action={{label: 'Back to your day', onPress: onClose}}
        />
      )}
    </Sheet>
  );
}
