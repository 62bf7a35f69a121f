import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {Touchable} from '../../../components/Touchable';
import {MIN_TARGET_SIZE, spacing} from '../../../theme/metrics';

interface PeerRowProps {
  leading: ReactNode;
  title: string;
  subtitle: string;
  subtitleColor?: string;
  onPress?(): void;
  /** Buttons, which move below the text when both do not fit. */
  children?: ReactNode;
}

export function PeerRow({
  leading,
  title,
  subtitle,
  subtitleColor,
  onPress,
  children,
}: PeerRowProps): ReactElement {
  const summary = (
    <>
      {leading}
      <View style={styles.text}>
        <AppText variant="rowTitle" numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="caption" color={subtitleColor}>
          {subtitle}
        </AppText>
      </View>
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable
          aria-label={`${title}, ${subtitle}`}
          onPress={onPress}
          style={styles.summary}>
          {summary}
        </Touchable>
      ) : (
        <View accessible style={styles.summary}>
          {summary}
        </View>
      )}
      {children ? <View style={styles.buttons}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 9,
  },
  summary: {
    flexGrow: 1,
    flexBasis: 140,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: MIN_TARGET_SIZE,
  },
  text: {flex: 1, gap: 1},
  buttons: {flexDirection: 'row', alignItems: 'center', gap: 6},
});
