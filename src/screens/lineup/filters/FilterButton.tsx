import {type ReactElement, useState} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {IconButton} from '../../../components/IconButton';
import {useAppSelector} from '../../../hooks/store';
import {selectFilterCount} from '../../../state/lineup/listSelectors';
import {radius} from '../../../theme/metrics';
import {useTheme} from '../../../theme/useTheme';
import {FilterSheet} from './FilterSheet';

interface FilterButtonProps {
  variant: 'outlined' | 'plain';
}

export function FilterButton({variant}: FilterButtonProps): ReactElement {
  const {colors} = useTheme();
  const filterCount = useAppSelector(selectFilterCount);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const hasFilters = filterCount > 0;

  function openSheet(): void {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  }

  return (
    <View>
      <IconButton
        icon="tune-variant"
        label={hasFilters ? `Filters, ${filterCount} on` : 'Filters'}
        variant={hasFilters && variant === 'outlined' ? 'tinted' : variant}
        color={hasFilters ? colors.accent : colors.text}
        onPress={openSheet}
      />
      {hasFilters && (
        <View
          aria-hidden
          style={[styles.badge, {backgroundColor: colors.accent}]}>
          <AppText
            variant="tag"
            color={colors.textOnFill}
            allowFontScaling={false}>
            {filterCount}
          </AppText>
        </View>
      )}
      {isSheetOpen && <FilterSheet onClose={() => setIsSheetOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: -2,
    right: -1,
    minWidth: 18,
    height: 18,
    paddingHorizontal: 4,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    pointerEvents: 'none',
  },
});
