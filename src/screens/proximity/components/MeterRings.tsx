import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {interpolate, useAnimatedStyle} from 'react-native-reanimated';

import {getInitials} from '../../../../domain/text/textFormat';
import {AppText} from '../../../components/AppText';
import {getCircleStyle} from '../../../components/bluetooth/circleStyle';
import {
  ILLUSTRATION_SIZE,
  IllustrationFrame,
} from '../../../components/bluetooth/IllustrationFrame';
import {SignalRings} from '../../../components/bluetooth/SignalRings';
import {TEXT_ON_SIGNAL_COLOR} from '../../../theme/signalPalette';
import type {MeterAnimation} from '../useMeterAnimation';

interface MeterRingsProps {
  displayName: string;
  animation: MeterAnimation;
}

export function MeterRings({
  displayName,
  animation: {color, signalOpacity},
}: MeterRingsProps): ReactElement {
  const ringsStyle = useAnimatedStyle(() => ({
    opacity: interpolate(signalOpacity.get(), [0, 1], [0.4, 1]),
  }));
  const centreStyle = useAnimatedStyle(() => ({backgroundColor: color.get()}));
  return (
    <IllustrationFrame>
      <Animated.View style={[styles.rings, ringsStyle]}>
        <SignalRings color={color} isActive />
      </Animated.View>
      <Animated.View style={[styles.centre, centreStyle]}>
        <AppText
          variant="heading"
          color={TEXT_ON_SIGNAL_COLOR}
          allowFontScaling={false}
          style={styles.initial}>
          {getInitials(displayName, 1)}
        </AppText>
      </Animated.View>
    </IllustrationFrame>
  );
}

const styles = StyleSheet.create({
  rings: getCircleStyle(ILLUSTRATION_SIZE),
  centre: getCircleStyle(120),
  initial: {fontSize: 52, lineHeight: 68},
});
