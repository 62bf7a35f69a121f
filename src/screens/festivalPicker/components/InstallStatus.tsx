import type {ReactElement} from 'react';

import type {Festival} from '../../../../domain/festival/schemas';
import {formatCount} from '../../../../domain/text/textFormat';
import {getFestivalPhase} from '../../../../domain/time/festivalCalendar';
import {AppText} from '../../../components/AppText';
import {Icon} from '../../../components/Icon';
import {ListRow} from '../../../components/ListRow';
import {Tag} from '../../../components/Tag';
import {useAppSelector} from '../../../hooks/store';
import {selectNowMinuteMs} from '../../../state/device/slice';
import {useTheme} from '../../../theme/useTheme';

interface InstallStatusProps {
  festival: Festival;
  isInstalled: boolean;
}

export function InstallStatus({
  festival,
  isInstalled,
}: InstallStatusProps): ReactElement {
  const {colors} = useTheme();
  const phase = getFestivalPhase(festival, useAppSelector(selectNowMinuteMs));
  const phaseLabels = {
    upcoming: (
      <AppText variant="caption">
        {formatCount(festival.recordCounts.sets, 'set')}
      </AppText>
    ),
    live: <Tag label="On now" color={colors.success} />,
    ended: <Tag label="Finished" color={colors.textMuted} />,
  };
  return (
    <ListRow
      leading={
        isInstalled ? (
          <Icon name="check-circle" color={colors.success} />
        ) : (
          <Icon name="tray-arrow-down" color={colors.accent} />
        )
      }
      title={isInstalled ? 'Ready offline' : 'Tap to download'}
      trailing={phaseLabels[phase]}
    />
  );
}
