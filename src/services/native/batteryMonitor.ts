import {NativeEventEmitter, NativeModules} from 'react-native';
import {getPowerState} from 'react-native-device-info';

import type {Monitor} from '../deviceServices';

async function readBatteryPercentage(): Promise<number | null> {
  const {batteryLevel} = await getPowerState();
  if (batteryLevel === undefined || batteryLevel < 0) {
    return null;
  }
  // The level is a 32-bit float, so 30% arrives as 0.30000001.
  return Math.round(batteryLevel * 100);
}

export function createBatteryMonitor(): Monitor<number | null> {
  const emitter = new NativeEventEmitter(NativeModules.RNDeviceInfo);
  return {
    subscribe: listener => {
      let isSubscribed = true;

      // Ignores the event's own value, which on Android is 100% when a charger is plugged in.
      async function deliverPercentage(): Promise<void> {
        const percentage = await readBatteryPercentage();
        if (isSubscribed) {
          listener(percentage);
        }
      }

      const subscription = emitter.addListener(
        'RNDeviceInfo_batteryLevelDidChange',
        deliverPercentage,
      );
      deliverPercentage();
      return () => {
        isSubscribed = false;
        subscription.remove();
      };
    },
  };
}
