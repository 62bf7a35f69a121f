import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {Gradient} from '../../../components/Gradient';
import {Icon} from '../../../components/Icon';
import {useIsNarrow} from '../../../hooks/useIsNarrow';
import {darkPalette} from '../../../theme/palette';

const ARTWORKS = [
  {icon: 'forest', from: '#B5DB5A', to: '#4FD1D9'},
  {icon: 'waves', from: '#FFC24B', to: '#FF7A70'},
  {icon: 'cactus', from: '#B79CFF', to: '#FF85C8'},
] as const;

interface FestivalArtworkProps {
  index: number;
}

/** Fills its parent, in the same bright colours in both themes. */
export function FestivalArtwork({index}: FestivalArtworkProps): ReactElement {
  const {icon, from, to} = ARTWORKS[index] ?? ARTWORKS[0];
  const iconSize = useIsNarrow() ? 48 : 100;
  return (
    <>
      <Gradient direction="diagonal" from={from} to={to} />
      <View style={styles.icon}>
        <Icon name={icon} size={iconSize} color={darkPalette.textOnFill} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  icon: {position: 'absolute', top: 10, right: 10, opacity: 0.22},
});
