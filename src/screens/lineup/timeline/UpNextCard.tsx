import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import type {Visit} from '../../../../domain/timeline/planModel';
import {describeDeparture} from '../../../../domain/timeline/upNext';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {Icon} from '../../../components/Icon';
import {useSetActions} from '../../../components/sets/useSetActions';
import {Touchable} from '../../../components/Touchable';
import {useAppSelector} from '../../../hooks/store';
import {useFestivalPack} from '../../../hooks/useFestivalPack';
import {useWalkTo} from '../../../hooks/useWalkTo';
import {selectNowMinuteMs} from '../../../state/device/slice';
import {spacing} from '../../../theme/metrics';
import {useTheme} from '../../../theme/useTheme';

interface UpNextCardProps {
  visit: Visit;
}

export function UpNextCard({visit}: UpNextCardProps): ReactElement {
  const {set, artist, stage} = visit.entry;
  const {colors} = useTheme();
  const {festival} = useFestivalPack();
  const {openDetails} = useSetActions(set.id);
  const nowMs = useAppSelector(selectNowMinuteMs);
  const {headline, walkText} = describeDeparture(
    festival,
    visit,
    useWalkTo(stage.centroid),
    nowMs,
  );
  return (
    <Touchable onPress={openDetails}>
      <Card tintColor={colors.accent} style={styles.card}>
        <Icon
          name={walkText ? 'walk' : 'clock-outline'}
          size={26}
          color={colors.accent}
        />
        <View style={styles.text}>
          <AppText variant="overline" color={colors.accent} numberOfLines={1}>
            Up next · {artist.name}
          </AppText>
          <View style={styles.departure}>
            <AppText variant="rowTitle">{headline}</AppText>
            {walkText !== null && (
              <AppText variant="caption" color={colors.text}>
                {walkText}
              </AppText>
            )}
          </View>
        </View>
        <Icon name="chevron-right" color={colors.accent} />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: 10,
  },
  departure: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  text: {flex: 1, gap: 2},
});
