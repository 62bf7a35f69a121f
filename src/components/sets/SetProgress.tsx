import type {ReactElement} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';

import type {LineupSet} from '../../../domain/festival/schemas';
import {getElapsedFraction} from '../../../domain/time/units';
import {useAppSelector} from '../../hooks/store';
import {selectNowMinuteMs} from '../../state/device/slice';
import {useTheme} from '../../theme/useTheme';
import {ProgressBar} from '../ProgressBar';

interface SetProgressProps {
  set: LineupSet;
  style?: StyleProp<ViewStyle>;
}

export function SetProgress({set, style}: SetProgressProps): ReactElement {
  const {colors} = useTheme();
  const nowMs = useAppSelector(selectNowMinuteMs);
  return (
    <ProgressBar
      progress={getElapsedFraction(set, nowMs)}
      color={colors.success}
      style={style}
    />
  );
}
