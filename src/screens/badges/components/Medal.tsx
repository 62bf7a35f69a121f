import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';

import {Icon} from '../../../components/Icon';
import {radius} from '../../../theme/metrics';
import {useTheme} from '../../../theme/useTheme';
import type {BadgeViewModel} from '../useBadge';

const RING = {cx: 50, cy: 50, r: 47, strokeWidth: 6, fill: 'none'};
const RING_LENGTH = 2 * Math.PI * RING.r;

interface MedalProps {
  badge: BadgeViewModel;
  size: number;
}

/** A progress ring that becomes a filled disc once the badge is earned. */
export function Medal({
  badge: {icon, color, progress, isEarned},
  size,
}: MedalProps): ReactElement {
  const {colors} = useTheme();
  return (
    <View
      aria-hidden
      style={[
        styles.medal,
        {width: size, height: size},
        isEarned && {backgroundColor: color},
      ]}>
      {!isEarned && (
        <View style={[StyleSheet.absoluteFill, styles.ring]}>
          <Svg width={size} height={size} viewBox="0 0 100 100">
            <Circle {...RING} stroke={colors.track} />
            {progress > 0 && (
              <Circle
                {...RING}
                stroke={color}
                strokeLinecap="round"
                strokeDasharray={[progress * RING_LENGTH, RING_LENGTH]}
              />
            )}
          </Svg>
        </View>
      )}
      <Icon
        name={icon}
        size={size * 0.46}
        color={isEarned ? colors.textOnFill : color}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  medal: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  ring: {transform: [{rotate: '-90deg'}]},
});
