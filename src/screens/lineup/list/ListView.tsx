import {FlashList} from '@shopify/flash-list';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import type {LineupDay} from '../../../../domain/lineup/lineupDays';
import {SetRow} from '../../../components/sets/SetRow';
import {spacing} from '../../../theme/metrics';
import {DaySelector} from '../components/DaySelector';

interface ListViewProps {
  day: LineupDay;
}

export function ListView({day}: ListViewProps): ReactElement {
  return (
    <>
      <DaySelector date={day.date} />
      <FlashList
        key={day.date}
        data={day.sets}
        renderItem={({item}) => (
          <View style={styles.row}>
            <SetRow setId={item.id} />
          </View>
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: {paddingHorizontal: spacing.screen, paddingBottom: spacing.md},
});
