import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {Card} from '../../../components/Card';
import {Divider} from '../../../components/Divider';
import {IconButton} from '../../../components/IconButton';
import {useAppDispatch, useAppSelector} from '../../../hooks/store';
import {selectCameraFocus} from '../../../state/map/slice';
import {recentreMap} from '../../../state/map/thunks';
import {MIN_TARGET_SIZE, radius, spacing} from '../../../theme/metrics';
import {useTheme} from '../../../theme/useTheme';
import {ScaleBar} from './ScaleBar';

interface MapControlsProps {
  scale: number;
  /** Null disables the button. */
  onZoomIn: (() => void) | null;
  onZoomOut: (() => void) | null;
}

export function MapControls({
  scale,
  onZoomIn,
  onZoomOut,
}: MapControlsProps): ReactElement {
  const {colors} = useTheme();
  const dispatch = useAppDispatch();
  const isFollowing = useAppSelector(
    state => selectCameraFocus(state)?.kind === 'ownPosition',
  );
  return (
    <View style={styles.controls}>
      <ScaleBar scale={scale} />
      <View style={styles.buttons}>
        <Card style={styles.zoomButtons}>
          <IconButton
            icon="plus"
            label="Zoom in"
            variant="plain"
            isDisabled={!onZoomIn}
            onPress={() => onZoomIn?.()}
          />
          <Divider style={styles.divider} />
          <IconButton
            icon="minus"
            label="Zoom out"
            variant="plain"
            isDisabled={!onZoomOut}
            onPress={() => onZoomOut?.()}
          />
        </Card>
        <IconButton
          icon="crosshairs-gps"
          label="Recentre"
          color={isFollowing ? colors.accent : colors.text}
          onPress={() => dispatch(recentreMap())}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
    pointerEvents: 'box-none',
  },
  buttons: {gap: spacing.sm},
  zoomButtons: {
    alignItems: 'center',
    width: MIN_TARGET_SIZE,
    borderRadius: radius.pill,
  },
  divider: {width: spacing.xl},
});
