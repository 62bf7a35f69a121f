import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {BADGE_SIZE} from '../../../../domain/map/markers/markerGeometry';
import {radius} from '../../../theme/metrics';
import {useTheme} from '../../../theme/useTheme';
import {AppText} from '../../AppText';
import {Icon, type IconName} from '../../Icon';

interface IconBadgeProps {
  icon: IconName;
  color: string;
  isFilled: boolean;
  count?: number;
}

export function IconBadge({
  icon,
  color,
  isFilled,
  count,
}: IconBadgeProps): ReactElement {
  const {colors} = useTheme();
  const outlinedStyle = {
    backgroundColor: colors.surface,
    borderColor: colors.track,
  };
  const filledStyle = {backgroundColor: color, borderColor: colors.background};
  return (
    <View style={[styles.badge, isFilled ? filledStyle : outlinedStyle]}>
      <Icon
        name={icon}
        size={15}
        color={isFilled ? colors.textOnFill : color}
      />
      {count !== undefined && (
        <View style={[styles.count, outlinedStyle]}>
          <AppText
            variant="tag"
            allowFontScaling={false}
            style={styles.countText}>
            {count > 9 ? '9+' : count}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    borderWidth: 1,
    borderRadius: radius.pill,
  },
  count: {
    position: 'absolute',
    top: -6,
    right: -9,
    alignItems: 'center',
    width: 17,
    borderWidth: 1,
    borderRadius: radius.pill,
  },
  countText: {fontSize: 10},
});
