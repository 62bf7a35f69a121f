import {useIsFocused} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {describeDirections} from '../../../../domain/map/directionsText';
import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {PermissionNotice} from '../../../components/PermissionNotice';
import {Tile} from '../../../components/Tile';
import {useAppDispatch, useAppSelector} from '../../../hooks/store';
import {useBackButton} from '../../../hooks/useBackButton';
import {useIsNarrow} from '../../../hooks/useIsNarrow';
import {useWalkTo} from '../../../hooks/useWalkTo';
import {
  selectHasLocationPermission,
  selectOwnPosition,
} from '../../../state/location/selectors';
import {selectDestination} from '../../../state/map/selectionSelectors';
import {type Directions, directionsEnded} from '../../../state/map/slice';
import {spacing} from '../../../theme/metrics';
import {useTheme} from '../../../theme/useTheme';

interface DirectionsCardProps {
  directions: Directions;
}

export function DirectionsCard({
  directions,
}: DirectionsCardProps): ReactElement {
  const {colors} = useTheme();
  const isNarrow = useIsNarrow();
  const dispatch = useAppDispatch();
  const hasPermission = useAppSelector(selectHasLocationPermission);
  const position = useAppSelector(selectOwnPosition);
  const destination = useAppSelector(selectDestination) ?? directions.point;
  const walk = useWalkTo(destination);
  const {title, detail} = describeDirections({
    hasPermission,
    position,
    destination,
    walk,
  });

  function endDirections(): void {
    dispatch(directionsEnded());
  }
  useBackButton(useIsFocused(), endDirections);

  return (
    <View role="region" aria-label="Directions" style={styles.container}>
      <PermissionNotice
        kind="location"
        title="Directions need your location"
        reason="Pennant draws the route from where you are."
      />
      <Card style={styles.card}>
        {!isNarrow && (
          <Tile
            icon="walk"
            size={44}
            color={walk ? colors.accent : colors.textMuted}
          />
        )}
        <View accessible aria-live="polite" style={styles.text}>
          <AppText variant="overline" color={colors.accent} numberOfLines={1}>
            {`To ${directions.label}`}
          </AppText>
          <AppText variant="rowTitle">{title}</AppText>
          {detail && <AppText variant="caption">{detail}</AppText>}
        </View>
        <Button
          label="End"
          accessibilityLabel="End directions"
          variant="tinted"
          size="compact"
          onPress={endDirections}
        />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    gap: spacing.sm,
    marginHorizontal: spacing.lg,
    marginBottom: spacing.md,
  },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  text: {flex: 1, gap: 1},
});
