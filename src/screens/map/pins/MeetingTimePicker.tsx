import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {
  getAdjacentMeetingTimes,
  type MeetingOption,
} from '../../../../domain/pins/meetingOptions';
import {formatTimeUntil} from '../../../../domain/pins/pinText';
import {joinDetails} from '../../../../domain/text/textFormat';
import {formatClockTime} from '../../../../domain/time/timeFormat';
import {AppText} from '../../../components/AppText';
import {Chip} from '../../../components/Chip';
import {IconButton} from '../../../components/IconButton';
import {useIsNarrow} from '../../../hooks/useIsNarrow';
import {SectionLabel} from '../../../components/SectionLabel';
import {useAppSelector} from '../../../hooks/store';
import {useFestivalPack} from '../../../hooks/useFestivalPack';
import {
  selectDraftPeriod,
  selectMeetingOptions,
} from '../../../state/pins/draftSelectors';
import {spacing} from '../../../theme/metrics';
import {useTheme} from '../../../theme/useTheme';
import {SheetChipRow} from './SheetChipRow';

interface MeetingTimePickerProps {
  meeting: MeetingOption | null;
  onChange(meeting: MeetingOption | null): void;
}

export function MeetingTimePicker({
  meeting,
  onChange,
}: MeetingTimePickerProps): ReactElement {
  const {colors} = useTheme();
  const {festival} = useFestivalPack();
  const isNarrow = useIsNarrow();
  const period = useAppSelector(selectDraftPeriod);
  const options = useAppSelector(selectMeetingOptions);
  const {earlier, later} = getAdjacentMeetingTimes(
    festival,
    period,
    meeting?.meetAt ?? period.start,
  );

  return (
    <>
      <View style={styles.header}>
        <View accessible aria-live="polite" style={styles.summary}>
          <SectionLabel label="When" />
          <AppText variant="caption" numberOfLines={2}>
            <AppText variant="rowTitle">
              {meeting ? formatClockTime(festival, meeting.meetAt) : 'Any time'}
            </AppText>
            {meeting &&
              ` · ${meeting.detail ?? formatTimeUntil(meeting.meetAt, period.start)}`}
          </AppText>
        </View>
        <IconButton
          icon="minus"
          label="Earlier"
          variant="raised"
          isDisabled={!earlier}
          onPress={() => onChange(earlier)}
        />
        <IconButton
          icon="plus"
          label="Later"
          variant="raised"
          isDisabled={!later}
          onPress={() => onChange(later)}
        />
      </View>
      <SheetChipRow overflow={isNarrow ? 'scroll' : 'wrap'}>
        {options.map(option => {
          const time = formatClockTime(festival, option.meetAt);
          const isSelected = option === meeting;
          return (
            <Chip
              key={option.label ?? 'custom'}
              role="checkbox"
              label={
                option.label
                  ? joinDetails([option.label, option.detail && time])
                  : time
              }
              color={colors.meetPin}
              isSelected={isSelected}
              onPress={() => onChange(isSelected ? null : option)}
            />
          );
        })}
      </SheetChipRow>
    </>
  );
}

const styles = StyleSheet.create({
  header: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  summary: {flex: 1, gap: 2},
});
