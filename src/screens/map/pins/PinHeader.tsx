import type {ReactElement} from 'react';

import {formatTimeLeft} from '../../../../domain/pins/pinText';
import {joinDetails} from '../../../../domain/text/textFormat';
import {SheetHeader} from '../../../components/sheet/SheetHeader';
import {Tile} from '../../../components/Tile';
import {useAppSelector} from '../../../hooks/store';
import {selectNowMinuteMs} from '../../../state/device/slice';
import {useTheme} from '../../../theme/useTheme';

interface PinHeaderProps {
  label: string;
  note: string;
  expiresAt?: number;
}

export function PinHeader({
  label,
  note,
  expiresAt,
}: PinHeaderProps): ReactElement {
  const {colors} = useTheme();
  const nowMs = useAppSelector(selectNowMinuteMs);
  return (
    <SheetHeader
      leading={<Tile icon="flag" color={colors.meetPin} />}
      overline={joinDetails([
        label,
        expiresAt !== undefined && formatTimeLeft(expiresAt, nowMs),
      ])}
      overlineColor={colors.meetPin}
      title={note || 'Meet here'}
    />
  );
}
