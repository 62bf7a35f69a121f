import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {getInitials} from '../../domain/text/textFormat';
import {useTheme} from '../theme/useTheme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';

type TileProps = {color: string; size?: number} & (
  {icon: IconName} | {monogramName: string}
);

/** A tinted square with an icon or an act's monogram. */
export function Tile({color, size = 48, ...content}: TileProps): ReactElement {
  const {getTintStyle} = useTheme();
  return (
    <View
      aria-hidden
      style={[
        styles.tile,
        getTintStyle(color),
        {width: size, height: size, borderRadius: size / 4},
      ]}>
      {'icon' in content ? (
        <Icon name={content.icon} size={size / 2} color={color} />
      ) : (
        <AppText
          variant="heading"
          color={color}
          allowFontScaling={false}
          style={{fontSize: size * 0.36, lineHeight: size / 2}}>
          {getInitials(content.monogramName, 2)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {alignItems: 'center', justifyContent: 'center', borderWidth: 1},
});
