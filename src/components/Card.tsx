import type {ReactElement} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';

import {useSurfaceStyle} from '../hooks/useSurfaceStyle';
import {radius} from '../theme/metrics';
import {useTheme} from '../theme/useTheme';

interface CardProps extends ViewProps {
  tintColor?: string;
}

/** An outlined surface with no padding of its own. */
export function Card({
  tintColor,
  style,
  ...viewProps
}: CardProps): ReactElement {
  const {getTintStyle} = useTheme();
  const surfaceStyle = useSurfaceStyle();
  return (
    <View
      {...viewProps}
      style={[
        styles.card,
        tintColor ? getTintStyle(tintColor) : surfaceStyle,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  card: {borderRadius: radius.card, borderWidth: 1},
});
