import type {ReactElement} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';

import {spacing} from '../theme/metrics';
import {useTheme} from '../theme/useTheme';
import {AppText} from './AppText';
import {Button} from './Button';
import type {IconName} from './Icon';
import {Tile} from './Tile';

interface StateMessageProps {
  icon: IconName;
  title: string;
  message: string;
  color?: string;
  isLoading?: boolean;
  action?: {label: string; onPress(): void};
}

/** A loading, empty, error, offline or denied state, centred in the free space. */
export function StateMessage({
  icon,
  title,
  message,
  color,
  isLoading,
  action,
}: StateMessageProps): ReactElement {
  const {colors} = useTheme();
  return (
    <View style={styles.container}>
      <Tile icon={icon} size={72} color={color ?? colors.accent} />
      <View style={styles.text}>
        <AppText role="heading" variant="heading" isCentered>
          {title}
        </AppText>
        <AppText color={colors.textMuted} isCentered>
          {message}
        </AppText>
      </View>
      {isLoading && (
        <ActivityIndicator aria-label={title} color={colors.textMuted} />
      )}
      {action && (
        <Button
          label={action.label}
          onPress={action.onPress}
          style={styles.button}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.screen,
    padding: spacing.xl,
  },
  text: {gap: spacing.sm, width: '100%', maxWidth: 320},
  button: {minWidth: 180, paddingHorizontal: spacing.xl},
});
