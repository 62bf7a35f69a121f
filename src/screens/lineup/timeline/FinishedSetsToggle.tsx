import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {formatCount} from '../../../../domain/text/textFormat';
import {AppText} from '../../../components/AppText';
import {Divider} from '../../../components/Divider';
import {Icon} from '../../../components/Icon';
import {Touchable} from '../../../components/Touchable';
import {MIN_TARGET_SIZE, spacing} from '../../../theme/metrics';

interface FinishedSetsToggleProps {
  finishedCount: number;
  isExpanded: boolean;
  onPress(): void;
}

export function FinishedSetsToggle({
  finishedCount,
  isExpanded,
  onPress,
}: FinishedSetsToggleProps): ReactElement {
  return (
    <Touchable aria-expanded={isExpanded} onPress={onPress} style={styles.row}>
      <Divider style={styles.line} />
      <AppText variant="overline" style={styles.label}>
        {formatCount(finishedCount, 'finished set')}
      </AppText>
      <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} />
      <Divider style={styles.line} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: MIN_TARGET_SIZE,
    marginVertical: -spacing.sm,
  },
  label: {flexShrink: 1, marginLeft: spacing.xs},
  line: {flex: 1},
});
