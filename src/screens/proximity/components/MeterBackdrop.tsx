import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {interpolate, useAnimatedStyle} from 'react-native-reanimated';

import {Gradient} from '../../../components/Gradient';
import {useTheme} from '../../../theme/useTheme';
import type {MeterAnimation} from '../useMeterAnimation';

interface MeterBackdropProps {
  animation: MeterAnimation;
}

/** The stops of an SVG gradient cannot animate, so a fixed gradient covers an animated fill. */
export function MeterBackdrop({
  animation: {color, signalOpacity},
}: MeterBackdropProps): ReactElement {
  const {colors} = useTheme();
  const fillStyle = useAnimatedStyle(() => ({
    backgroundColor: color.get(),
    opacity: interpolate(signalOpacity.get(), [0, 1], [0.12, 0.36]),
  }));
  return (
    <View style={styles.backdrop}>
      <Animated.View style={[styles.fill, fillStyle]} />
      <Gradient
        direction="vertical"
        from={colors.background}
        to={colors.background}
        fromOpacity={0}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: {position: 'absolute', top: 0, left: 0, right: 0, height: '80%'},
  // Ends inside the gradient, whose edge can fall between two pixels.
  fill: {flex: 1, marginBottom: 2},
});
