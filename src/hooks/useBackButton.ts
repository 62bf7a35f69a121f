import {useEffect} from 'react';
import {BackHandler} from 'react-native';

/** While `isEnabled`, Android's back button calls `onPress` and does not navigate. */
export function useBackButton(isEnabled: boolean, onPress: () => void): void {
  useEffect(() => {
    if (!isEnabled) {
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
