import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import type {LatLng} from '../../../../domain/geo/coordinates';
import {
  describeWalkToPin,
  formatMeeting,
  formatTimeUntil,
} from '../../../../domain/pins/pinText';
import {joinDetails} from '../../../../domain/text/textFormat';
import {AppText} from '../../../components/AppText';
import {Icon} from '../../../components/Icon';
import {ListRow} from '../../../components/ListRow';
import {RowGroup} from '../../../components/RowGroup';
import {useAppSelector} from '../../../hooks/store';
import {useFestivalPack} from '../../../hooks/useFestivalPack';
import {useWalkTo} from '../../../hooks/useWalkTo';
import {selectNowMinuteMs} from '../../../state/device/slice';
import {spacing} from '../../../theme/metrics';
import {usePointDescription} from '../usePointDescription';

interface MeetingCardProps {
  point: LatLng;
  meetAt: number | null;
}

export function MeetingCard({point, meetAt}: MeetingCardProps): ReactElement {
  const {festival} = useFestivalPack();
  const nowMs = useAppSelector(selectNowMinuteMs);
  const walk = useWalkTo(point);
  const description = usePointDescription(point);
  const title =
    meetAt === null
      ? 'Meet any time'
      : joinDetails([
          formatMeeting(festival, 'Meet', meetAt),
          formatTimeUntil(meetAt, nowMs),
        ]);
  return (
    <RowGroup>
      <ListRow
        icon="clock-outline"
        title={title}
        subtitle={walk && describeWalkToPin(festival, walk, meetAt, nowMs)}
      />
      <View style={styles.location}>
        <Icon name="map-marker-outline" />
        <AppText variant="caption" style={styles.description}>
          {description}
        </AppText>
      </View>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  location: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  description: {flex: 1},
});
