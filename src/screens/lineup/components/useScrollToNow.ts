import {useNavigation} from '@react-navigation/native';
import type {BottomTabNavigationProp} from '@react-navigation/bottom-tabs';
import {useEffect, useEffectEvent, useRef} from 'react';

import {MINUTE_MS} from '../../../../domain/time/units';
import {useAppSelector} from '../../../hooks/store';
import type {TabParamList} from '../../../navigation/routes';
import {selectNowMinuteMs} from '../../../state/device/slice';
import {selectIsCurrentDayShown} from '../../../state/lineup/daySelectors';

const MIN_CLOCK_JUMP_MS = 15 * MINUTE_MS;

/**
 * Calls `scrollToNow` when the user presses the tab that is already open, and when the app resumes
 * after a long time while `isNowVisible`.
 */
export function useScrollToNow(
  isNowVisible: boolean,
  scrollToNow: () => void,
): void {
  const navigation = useNavigation<BottomTabNavigationProp<TabParamList>>();
  const nowMs = useAppSelector(selectNowMinuteMs);
  const isCurrentDayShown = useAppSelector(selectIsCurrentDayShown);
  const isFollowingNow = isCurrentDayShown && isNowVisible;
  const previousNowMsRef = useRef(nowMs);

  const handleTabPress = useEffectEvent(() => {
    if (navigation.isFocused()) {
      scrollToNow();
    }
  });
  useEffect(
    () => navigation.addListener('tabPress', () => handleTabPress()),
    [navigation],
  );

  useEffect(() => {
    if (
      isFollowingNow &&
      nowMs - previousNowMsRef.current >= MIN_CLOCK_JUMP_MS
    ) {
      scrollToNow();
    }
    previousNowMsRef.current = nowMs;
  }, [nowMs, isFollowingNow, scrollToNow]);
}
