import type {ReactElement} from 'react';

import type {LineupSet} from '../../../domain/festival/schemas';
import {getElapsedFraction} from '../../../domain/time/units';
import {useAppSelector} from '../../hooks/store';
import {selectNowMinuteMs} from '../../state/device/slice';
import {useTheme} from '../../theme/useTheme';
import {ProgressBar} from '../ProgressBar';

interface SetProgressProps {
  set: LineupSet;
}

export function SetProgress({set}: SetProgressProps): ReactElement {
  const {colors} = useTheme();
  const nowMs = useAppSelector(selectNowMinuteMs);
  return (
    <ProgressBar
      progress={getElapsedFraction(set, nowMs)}
      color={colors.success}
    />
  );
}
