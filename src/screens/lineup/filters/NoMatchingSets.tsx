import type {ReactElement} from 'react';

import {formatCount} from '../../../../domain/text/textFormat';
import {formatDate} from '../../../../domain/time/timeFormat';
import {ScreenScrollView} from '../../../components/ScreenScrollView';
import {StateMessage} from '../../../components/StateMessage';
import {useAppDispatch, useAppSelector} from '../../../hooks/store';
import {
  selectHiddenSetCount,
  selectNextMatchingDay,
} from '../../../state/lineup/listSelectors';
import {filtersCleared} from '../../../state/lineup/slice';
import {showDay} from '../../../state/lineup/thunks';

interface NoMatchingSetsProps {
  date: string;
}

/** The filters hide every set on `date`. */
export function NoMatchingSets({date}: NoMatchingSetsProps): ReactElement {
  const dispatch = useAppDispatch();
  const hiddenCount = useAppSelector(selectHiddenSetCount);
  const matchingDay = useAppSelector(selectNextMatchingDay);
  const hiddenText = `Your filters hide ${formatCount(hiddenCount, 'set')}`;
  const suggestion = matchingDay
    ? {
        message: `${hiddenText}, but another day has a match.`,
        action: {
          label: `Show ${formatDate(matchingDay.date, 'EEEE d')}`,
          onPress: () => dispatch(showDay(matchingDay.date)),
        },
      }
    : {
        message: `${hiddenText}.`,
        action: {
          label: 'Clear filters',
          onPress: () => dispatch(filtersCleared()),
        },
      };
  return (
    <ScreenScrollView>
      <StateMessage
        icon="filter-off-outline"
        title={`No match on ${formatDate(date, 'EEEE')}`}
        {...suggestion}
      />
    </ScreenScrollView>
  );
}
