import type {ReactElement} from 'react';

import {formatDayPrefix} from '../../../../domain/map/stageStatus';
import {joinDetails} from '../../../../domain/text/textFormat';
import {formatClockTime} from '../../../../domain/time/timeFormat';
import {useAppSelector} from '../../../hooks/store';
import {useFestivalPack} from '../../../hooks/useFestivalPack';
import {selectIsOnline, selectNowMinuteMs} from '../../../state/device/slice';
import {selectHasFriends} from '../../../state/friends/selectors';
import {selectFixesUpdatedAt} from '../../../state/sharing/selectors';
import {useTheme} from '../../../theme/useTheme';
import {StatusPill} from './StatusPill';

/** The time is that of friends' positions, the only part of the map that goes out of date. */
export function ConnectionPill(): ReactElement | null {
  const {colors} = useTheme();
  const {festival} = useFestivalPack();
  const isOnline = useAppSelector(selectIsOnline);
  const hasFriends = useAppSelector(selectHasFriends);
  const updatedAt = useAppSelector(selectFixesUpdatedAt);
  const nowMs = useAppSelector(selectNowMinuteMs);
  if (isOnline) {
    return null;
  }
  const label = joinDetails([
    'Offline',
    hasFriends &&
      updatedAt !== null &&
      `last updated ${formatDayPrefix(festival, updatedAt, nowMs)}${formatClockTime(festival, updatedAt)}`,
  ]);
  return (
    <StatusPill icon="cloud-off-outline" label={label} color={colors.warning} />
  );
}
