import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {describeHiddenSets} from '../../../../domain/lineup/setFilters';
import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {useAppDispatch, useAppSelector} from '../../../hooks/store';
import {selectHiddenSetCount} from '../../../state/lineup/listSelectors';
import {filtersCleared, selectFilters} from '../../../state/lineup/slice';
import {radius, spacing} from '../../../theme/metrics';
import {useTheme} from '../../../theme/useTheme';

export function HiddenSetsNotice(): ReactElement | null {
  const {colors} = useTheme();
  const dispatch = useAppDispatch();
  const filters = useAppSelector(selectFilters);
  const hiddenCount = useAppSelector(selectHiddenSetCount);
  if (hiddenCount === 0) {
    return null;
  }
  const {text, actionLabel} = describeHiddenSets(hiddenCount, filters);
  return (
    <View style={[styles.notice, {borderColor: colors.track}]}>
      <AppText variant="label" style={styles.text}>
        {text}
      </AppText>
      <Button
        label={actionLabel}
        variant="text"
        size="compact"
        onPress={() => dispatch(filtersCleared())}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.card,
    borderWidth: 1,
    borderStyle: 'dashed',
  },
  text: {flex: 1},
});
