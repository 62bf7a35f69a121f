import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../theme/metrics';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

export interface ListRowProps {
  title: string;
  subtitle?: string | null;
  icon?: IconName;
  /** Shown in place of `icon`, such as an avatar. */
  leading?: ReactNode;
  /** Defaults to a chevron for a pressable row, which must hold no other control. */
  trailing?: ReactNode;
  /** Colours the title and the icons. */
  color?: string;
  onPress?(): void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  color,
  onPress,
}: ListRowProps): ReactElement {
  const content = (
    <>
      {leading}
      {icon && <Icon name={icon} color={color} />}
      <View style={styles.text}>
        <AppText variant="rowTitle" color={color} numberOfLines={3}>
          {title}
        </AppText>
        {subtitle ? <AppText variant="caption">{subtitle}</AppText> : null}
      </View>
      {trailing ?? (onPress && <Icon name="chevron-right" color={color} />)}
    </>
  );
  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable
      aria-label={subtitle ? `${title}, ${subtitle}` : title}
      onPress={onPress}
      style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'flex-end',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 60,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  // A trailing control that leaves less than minWidth moves to its own line.
  text: {flex: 1, gap: 1, minWidth: '33%'},
});
