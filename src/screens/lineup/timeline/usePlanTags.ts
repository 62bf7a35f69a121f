import type {ComponentProps} from 'react';

import type {LineupSet} from '../../../../domain/festival/schemas';
import {describeSetPhase} from '../../../../domain/lineup/setText';
import type {Visit} from '../../../../domain/timeline/planModel';
import {describePartialVisit} from '../../../../domain/timeline/planText';
import {isReachable} from '../../../../domain/timeline/visits';
import {useSetPhase} from '../../../components/sets/useSetPhase';
import {useSetTags} from '../../../components/sets/useSetTags';
import type {Tag} from '../../../components/Tag';
import {useAppSelector} from '../../../hooks/store';
import {useFestivalPack} from '../../../hooks/useFestivalPack';
import {selectNowMinuteMs} from '../../../state/device/slice';
import {useTheme} from '../../../theme/useTheme';

type PlanTag = ComponentProps<typeof Tag>;

/** Leaves out the clash and friends tags, since the timeline shows both in full. */
export function usePlanTags(
  set: LineupSet,
  visits: readonly Visit[],
): PlanTag[] {
  const {colors} = useTheme();
  const {festival} = useFestivalPack();
  const phase = useSetPhase(set);
  const playingText = useAppSelector(state =>
    phase === 'playing'
      ? describeSetPhase(set, selectNowMinuteMs(state))
      : null,
  );
  const tags: PlanTag[] = useSetTags(set).filter(
    ({kind}) => kind === 'cancelled' || kind === 'moved',
  );

  if (phase === 'cancelled') {
    return tags;
  }
  if (visits.length === 0) {
    return [...tags, {label: 'Skipping', color: colors.textMuted}];
  }
  if (playingText !== null) {
    tags.push({label: playingText, color: colors.success});
  }
  for (const visit of visits.filter(isReachable)) {
    const label = describePartialVisit(festival, visit);
    if (label !== null) {
      tags.push({label, color: colors.accent});
    }
  }
  return tags;
}
