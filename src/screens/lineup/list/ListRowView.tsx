import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import type {ListRow} from '../../../../domain/lineup/listRows';
import {SectionDivider} from '../../../components/SectionDivider';
import {SetRow} from '../../../components/sets/SetRow';
import {useTheme} from '../../../theme/useTheme';

interface ListRowViewProps {
  row: ListRow;
}

export function ListRowView({row}: ListRowViewProps): ReactElement {
  const {colors} = useTheme();
  return (
    <View style={styles.row}>
      {row.kind === 'heading' ? (
        <SectionDivider
          label={row.label}
          color={row.isOnNow ? colors.success : colors.textMuted}
        />
      ) : (
        <SetRow
          setId={row.entry.set.id}
          query={row.query}
          isDayShown={row.query !== undefined}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {paddingBottom: 10},
});
