import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {Gradient} from '../../../components/Gradient';
import {Icon} from '../../../components/Icon';
import {ListRow} from '../../../components/ListRow';
import {Tile} from '../../../components/Tile';
import {useIsNarrow} from '../../../hooks/useIsNarrow';
import {spacing} from '../../../theme/metrics';
import {darkPalette} from '../../../theme/palette';
import {useTheme} from '../../../theme/useTheme';

export function Introduction(): ReactElement {
  const {colors, getCategoricalColor} = useTheme();
  const isNarrow = useIsNarrow();
  return (
    <View style={isNarrow ? styles.narrowIntroduction : styles.introduction}>
      <View style={[styles.brand, isNarrow && styles.narrowBrand]}>
        <View style={[styles.logo, isNarrow && styles.narrowLogo]}>
          <Gradient
            direction="diagonal"
            from={darkPalette.meetPin}
            to={darkPalette.accent}
          />
          <Icon
            name="flag-variant"
            size={isNarrow ? 26 : 46}
            color={darkPalette.background}
          />
        </View>
        <AppText variant="overline" color={colors.text}>
          Pennant
        </AppText>
      </View>
      <AppText role="heading" variant={isNarrow ? 'title' : 'display'}>
        {'Lose signal.\nKeep your friends.'}
      </AppText>
      <View style={styles.features}>
        <ListRow
          leading={<Tile icon="star" size={44} color={colors.favourite} />}
          title="Plan your day"
          subtitle="Star acts and see every clash"
        />
        <ListRow
          leading={<Tile icon="map" size={44} color={getCategoricalColor(2)} />}
          title="Find your way"
          subtitle="The lineup and map work offline"
        />
        <ListRow
          leading={
            <Tile icon="flag-variant" size={44} color={colors.meetPin} />
          }
          title="Meet up"
          subtitle="Only friends you accept can see you"
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  introduction: {gap: spacing.md, paddingTop: spacing.xl},
  narrowIntroduction: {gap: spacing.sm},
  brand: {gap: spacing.md},
  narrowBrand: {flexDirection: 'row', alignItems: 'center'},
  logo: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 20,
    overflow: 'hidden',
  },
  narrowLogo: {width: 40, height: 40, borderRadius: 12},
  features: {marginHorizontal: -14},
});
