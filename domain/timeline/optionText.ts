import {getWalkBetweenStages} from '../geo/walking';
import {shortenName} from '../text/textFormat';
import type {FestivalZone} from '../time/festivalCalendar';
import {formatClockTime} from '../time/timeFormat';
import {type ClashOption, getSwitchTime} from './clashOptions';
import {getDurationMinutes, getEnclosingInterval} from './intervals';
import type {PlanClash, PlanEntry, Visit} from './planModel';
import {countAttendedMinutes} from './visits';

/** A longer name would push the minutes out of the detail's four lines. */
const MAX_DETAIL_NAME_LENGTH = 24;

interface Attendance {
  entry: PlanEntry;
  visits: Visit[];
}

function getShortName({artist}: PlanEntry): string {
  return shortenName(artist.name, MAX_DETAIL_NAME_LENGTH);
}

function describePreference(preferred: Attendance, other: Attendance): string {
  const minutes = countAttendedMinutes(preferred.visits);
  if (minutes === 0) {
    return 'The rest of your plan leaves no time for it';
  }
  const isWhole = minutes === getDurationMinutes(preferred.entry.set);
  const preferredText = isWhole ? `All ${minutes} min` : `${minutes} min`;
  const otherName = getShortName(other.entry);
  const otherMinutes = countAttendedMinutes(other.visits);
  if (otherMinutes === 0) {
    return `${preferredText}, and none of ${otherName}`;
  }

  const preferredSpan = getEnclosingInterval(preferred.visits);
  const otherSpan = getEnclosingInterval(other.visits);
  if (otherSpan.end <= preferredSpan.start) {
    return `${otherMinutes} min of ${otherName}, then ${isWhole ? `all ${minutes}` : preferredText}`;
  }
  if (otherSpan.start < preferredSpan.end) {
    return `${preferredText}, with ${otherMinutes} of ${otherName} around it`;
  }
  const isEnding =
    other.visits.length === 1 && otherSpan.end === other.entry.set.end;
  return `${preferredText}, then ${isEnding ? 'the last ' : ''}${otherMinutes} of ${otherName}`;
}

function describeSplit(
  festival: FestivalZone,
  {first, second}: PlanClash,
  option: ClashOption,
  switchTime: number,
): string {
  const walk = getWalkBetweenStages(first.stage, second.stage);
  const walkText = walk?.minutes
    ? `, walk ${walk.isEstimate ? 'about ' : ''}${walk.minutes} min`
    : '';
  const firstMinutes = countAttendedMinutes(option.firstVisits);
  const secondMinutes = countAttendedMinutes(option.secondVisits);
  const minutesText =
    firstMinutes === secondMinutes
      ? `${firstMinutes} min of each`
      : `${firstMinutes} min of ${getShortName(first)}, ${secondMinutes} of ${getShortName(second)}`;
  return `Leave at ${formatClockTime(festival, switchTime)}${walkText} · ${minutesText}`;
}

/** The detail gives the minutes that the user would see of each set, after the walks. */
export function describeClashOption(
  festival: FestivalZone,
  clash: PlanClash,
  option: ClashOption,
): {title: string; detail: string} {
  const switchTime = getSwitchTime(option);
  if (option.choice === 'split' && switchTime !== null) {
    return {
      title: 'Split them',
      detail: describeSplit(festival, clash, option, switchTime),
    };
  }
  const first = {entry: clash.first, visits: option.firstVisits};
  const second = {entry: clash.second, visits: option.secondVisits};
  const [preferred, other] =
    option.choice === 'first' ? [first, second] : [second, first];
  return {
    title: preferred.entry.artist.name,
    detail: describePreference(preferred, other),
  };
}
