import {memo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {formatCount} from '../../domain/text/textFormat';
import {AppText} from '../components/AppText';
import {Icon, type IconName} from '../components/Icon';
import {Touchable} from '../components/Touchable';
import {radius, spacing, TAB_BAR_HEIGHT} from '../theme/metrics';
import {useTheme} from '../theme/useTheme';
import type {TabParamList} from './routes';

export interface TabDefinition {
  name: keyof TabParamList;
  icon: IconName;
  selectedIcon: IconName;
}

interface TabButtonProps {
  tab: TabDefinition;
  isSelected: boolean;
  requestCount: number;
  onPress(name: TabDefinition['name']): void;
}

export const TabButton = memo(function TabButtonContent({
  tab,
  isSelected,
  requestCount,
  onPress,
}: TabButtonProps): ReactElement {
  const {colors} = useTheme();
  const color = isSelected ? colors.accent : colors.textMuted;
  const label =
    requestCount > 0
      ? `${tab.name}, ${formatCount(requestCount, 'request')}`
      : tab.name;
  return (
    <Touchable
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      onPress={() => onPress(tab.name)}
      style={styles.button}>
      <View>
        <Icon
          name={isSelected ? tab.selectedIcon : tab.icon}
          size={26}
          color={color}
        />
        {requestCount > 0 && (
          <View style={[styles.badge, {backgroundColor: colors.danger}]}>
            <AppText
              variant="tag"
              color={colors.textOnFill}
              allowFontScaling={false}>
              {requestCount}
            </AppText>
          </View>
        )}
      </View>
      <AppText
        variant="tag"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}>
        {tab.name}
      </AppText>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  button: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    height: TAB_BAR_HEIGHT,
  },
  badge: {
    position: 'absolute',
    top: -3,
    left: 17,
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 17,
    height: 17,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.pill,
  },
});
