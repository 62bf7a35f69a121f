import {useWindowDimensions} from 'react-native';
import {useSafeAreaFrame} from 'react-native-safe-area-context';

const MIN_REGULAR_WIDTH = 360;

/** True on a small phone, and on any phone with large text. */
export function useIsNarrow(): boolean {
  const {width} = useSafeAreaFrame();
  const {fontScale} = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
