import {useEffect} from 'react';
import {BackHandler, Platform} from 'react-native';

/** While `isEnabled`, Android's back button calls `onPress` and does not navigate. */
export function useBackButton(isEnabled: boolean, onPress: () => void): void {
  useEffect(() => {
    if (!isEnabled || Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        onPress();
        return true;
      },
    );
    return () => subscription.remove();
  }, [isEnabled, onPress]);
}
