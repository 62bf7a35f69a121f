import {type ReactElement, useDeferredValue} from 'react';
import {StyleSheet, View} from 'react-native';

import type {MapScene} from '../../../../domain/map/scene';
import {useAppSelector} from '../../../hooks/store';
import {selectDirections} from '../../../state/map/slice';
import {selectPinDraftPoint} from '../../../state/pins/selectors';
import {useTheme} from '../../../theme/useTheme';
import {MeetPinBar} from '../pins/MeetPinBar';
import {useMapCamera} from '../useMapCamera';
import {useMapViewport} from '../useMapViewport';
import {DirectionsCard} from './DirectionsCard';
import {MapCanvas} from './MapCanvas';
import {MapControls} from './MapControls';
import {MapHeader} from './MapHeader';

/** The least height above a sheet that has room for the chips or the buttons as well as the map. */
const MIN_HEIGHT_FOR_CONTROLS = 340;

interface GroundsMapProps {
  scene: MapScene;
}

export function GroundsMap({scene}: GroundsMapProps): ReactElement {
  const {colors} = useTheme();
  const directions = useAppSelector(selectDirections);
  // Deferred, so that the chips and the controls change together with the draft's sheet.
  const hasDraft = useDeferredValue(
    useAppSelector(state => selectPinDraftPoint(state) !== null),
  );
  const {viewport, isSheetOpen, onMapLayout, onHeaderLayout, onFooterLayout} =
    useMapViewport();
  const {camera, reportGesture, zoomIn, zoomOut} = useMapCamera(
    scene,
    viewport,
  );
  const hasHeightForControls =
    !isSheetOpen ||
    viewport.height - viewport.bottomInset >= MIN_HEIGHT_FOR_CONTROLS;

  return (
    <View
      onLayout={onMapLayout}
      style={[styles.map, {backgroundColor: colors.background}]}>
      <View onLayout={onHeaderLayout} style={styles.overlay}>
        <MapHeader hasChips={hasHeightForControls && !hasDraft} />
      </View>
      <View
        style={[
          styles.overlay,
          isSheetOpen && {marginBottom: viewport.bottomInset},
        ]}>
        {(!isSheetOpen || (hasDraft && hasHeightForControls)) && (
          <MapControls
            scale={camera.scale}
            onZoomIn={zoomIn}
            onZoomOut={zoomOut}
          />
        )}
        {!isSheetOpen && (
          <View onLayout={onFooterLayout} style={styles.overlay}>
            {directions ? (
              <DirectionsCard directions={directions} />
            ) : (
              <MeetPinBar />
            )}
          </View>
        )}
      </View>
      <MapCanvas
        scene={scene}
        viewport={viewport}
        camera={camera}
        onCameraChange={reportGesture}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  map: {flex: 1, justifyContent: 'space-between'},
  overlay: {zIndex: 1, pointerEvents: 'box-none'},
});
