import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';

export interface StatusText {
  title: string;
  message: string;
}

/** Makes a screen reader speak the status whenever it changes. iOS has no live regions. */
export function useAnnouncement({title, message}: StatusText): void {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${title}\n${message}`);
  }, [title, message]);
}
