import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {
  PIN_HEIGHT,
  PIN_WIDTH,
} from '../../../../domain/map/markers/markerGeometry';
import {useTheme} from '../../../theme/useTheme';
import {Icon, type IconName} from '../../Icon';
import {MarkerLabel} from './MarkerLabel';

interface PinSymbolProps {
  icon: IconName;
  color: string;
  label: string | null;
}

/** A drop whose tip is the marker's point. */
export function PinSymbol({icon, color, label}: PinSymbolProps): ReactElement {
  const {colors} = useTheme();
  return (
    <>
      <View style={styles.head}>
        <View
          style={[
            StyleSheet.absoluteFill,
            styles.drop,
            {backgroundColor: color, borderColor: colors.background},
          ]}
        />
        <Icon name={icon} size={20} color={colors.textOnFill} />
      </View>
      <MarkerLabel text={label} color={color} />
    </>
  );
}

const styles = StyleSheet.create({
  head: {
    alignItems: 'center',
    justifyContent: 'center',
    width: PIN_WIDTH,
    height: PIN_WIDTH,
    marginBottom: PIN_HEIGHT - PIN_WIDTH,
  },
  drop: {
    borderWidth: 2,
    borderRadius: PIN_WIDTH / 2,
    borderBottomRightRadius: 2,
    transform: [{rotate: '45deg'}],
  },
});
