import type {LineupEntry} from '../../../domain/festival/lineupEntry';
import type {Festival} from '../../../domain/festival/schemas';
import {
  type ChoiceScope,
  type ClashOption,
  listClashOptions,
} from '../../../domain/timeline/clashOptions';
import type {ClashChoice} from '../../../domain/timeline/clashResolution';
import {describeOverriddenClashes} from '../../../domain/timeline/clashText';
import {describeClashOption} from '../../../domain/timeline/optionText';
import {includesSet} from '../../../domain/timeline/plan';
import type {Plan, PlanClash, Visit} from '../../../domain/timeline/planModel';
import {formatDayAndTime} from '../../../domain/timeline/planText';
import {listVisitsWithout} from '../../../domain/timeline/swaps';
import {useAppSelector} from '../../hooks/store';
import {useFestivalPack} from '../../hooks/useFestivalPack';
import {
  saveClashResolutions,
  swapFavourite,
} from '../../state/favourites/thunks';
import {selectReplacement} from '../../state/favourites/timelineSelectors';
import type {AppThunk} from '../../state/types';

export interface SheetOption {
  /** The `ClashChoice`, or for a swap the id of the set that it replaces. */
  key: string;
  /** Null for a swap. */
  choice: ClashChoice | null;
  title: string;
  detail: string;
  warning: string | null;
  /** The set whose friends the option shows. */
  setId: string | null;
  visits: Visit[];
  saveAction: AppThunk;
}

function createChoiceOption(
  festival: Festival,
  clash: PlanClash,
  option: ClashOption,
): SheetOption {
  return {
    key: option.choice,
    choice: option.choice,
    ...describeClashOption(festival, clash, option),
    warning: describeOverriddenClashes(option.overriddenClashes),
    setId: option.choice === 'split' ? null : clash[option.choice].set.id,
    visits: [...option.firstVisits, ...option.secondVisits],
    saveAction: saveClashResolutions(option.resolutions),
  };
}

function createSwapOption(
  festival: Festival,
  plan: Plan,
  current: LineupEntry,
  replacement: LineupEntry,
): SheetOption {
  const {set, artist, stage} = replacement;
  return {
    key: current.set.id,
    choice: null,
    title: `See ${artist.name} on ${formatDayAndTime(festival, set.start)}`,
    detail: includesSet(plan, set.id)
      ? `${stage.name} · already in your plan, so this set loses its star`
      : `${stage.name} · you’re free then, and the star moves`,
    warning: null,
    setId: set.id,
    visits: listVisitsWithout(plan, current),
    saveAction: swapFavourite(current, replacement),
  };
}

/** First, second and split, then a swap for each artist who plays again at a free time. */
export function useSheetOptions(
  plan: Plan,
  clash: PlanClash,
  scope: ChoiceScope,
): SheetOption[] {
  const {festival} = useFestivalPack();
  const firstReplacement = useAppSelector(state =>
    selectReplacement(state, clash.first),
  );
  const secondReplacement = useAppSelector(state =>
    selectReplacement(state, clash.second),
  );

  const options = listClashOptions(plan, clash, scope).map(option =>
    createChoiceOption(festival, clash, option),
  );
  if (firstReplacement) {
    options.push(
      createSwapOption(festival, plan, clash.first, firstReplacement),
    );
  }
  if (secondReplacement) {
    options.push(
      createSwapOption(festival, plan, clash.second, secondReplacement),
    );
  }
  return options;
}
