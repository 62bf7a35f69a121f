import type {ViewStyle} from 'react-native';

/** A circle that its parent centres, on top of its earlier siblings. */
export function getCircleStyle(diameter: number): ViewStyle {
  return {
    position: 'absolute',
    width: diameter,
    height: diameter,
    borderRadius: diameter / 2,
    alignItems: 'center',
    justifyContent: 'center',
  };
}
