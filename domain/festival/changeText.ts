import {formatCount, formatNameList} from '../text/textFormat';
import type {FestivalCalendar} from '../time/festivalCalendar';
import {formatTimeRange, formatWeekday} from '../time/timeFormat';
import {type Clash, findClashes} from '../timeline/clashes';
import type {LineupChange, SetSummary} from './lineupChanges';
import {createPartialIndex, getLineupEntry} from './lineupEntry';
import type {FestivalPack} from './schemas';

const MAX_LISTED_CHANGE_COUNT = 3;

interface ChangeText {
  title: string;
  body: string;
}

function formatSlotTime(festival: FestivalCalendar, slot: SetSummary): string {
  return `${formatWeekday(festival, slot.start)} ${formatTimeRange(festival, slot)}`;
}

function formatSlot(festival: FestivalCalendar, slot: SetSummary): string {
  return `${formatSlotTime(festival, slot)} at ${slot.stageName}`;
}

function describeMove(
  festival: FestivalCalendar,
  {previous, current}: LineupChange,
): string {
  if (previous.stageName === current.stageName) {
    return `Now ${formatSlotTime(festival, current)}, was ${formatSlotTime(festival, previous)}.`;
  }
  if (previous.start === current.start && previous.end === current.end) {
    return `Now at ${current.stageName}, was ${previous.stageName}. Still ${formatSlotTime(festival, current)}.`;
  }
  return `Now ${formatSlot(festival, current)}, was ${formatSlot(festival, previous)}.`;
}

export function describeChange(
  festival: FestivalCalendar,
  change: LineupChange,
): ChangeText {
  const {artistName} = change.current;
  const previousName = change.previous.artistName;
  const slot = `${formatSlot(festival, change.current)}.`;
  switch (change.kind) {
    case 'added':
      return {title: `${artistName} added`, body: slot};
    case 'reinstated':
      return {title: `${artistName} is back on`, body: slot};
    case 'moved':
      return {
        title: `${artistName} moved`,
        body: describeMove(festival, change),
      };
    case 'renamed':
      return {title: `${previousName} is now ${artistName}`, body: slot};
    case 'replaced':
      return {title: `${artistName} replaces ${previousName}`, body: slot};
    case 'cancelled':
      return {title: `${artistName} is cancelled`, body: `Was ${slot}`};
  }
}

function getClashKey({first, second}: Clash): string {
  return [first.id, second.id].sort().join();
}

function describeNewClashes(
  previousPack: FestivalPack,
  pack: FestivalPack,
  favouriteSetIds: ReadonlySet<string>,
): string[] {
  const findFavouriteClashes = ({sets}: FestivalPack): Clash[] =>
    findClashes(sets.filter(set => favouriteSetIds.has(set.id)));
  const previousKeys = new Set(
    findFavouriteClashes(previousPack).map(getClashKey),
  );
  const newClashes = findFavouriteClashes(pack).filter(
    clash => !previousKeys.has(getClashKey(clash)),
  );
  const index = createPartialIndex(
    pack,
    newClashes.flatMap(({first, second}) => [first, second]),
  );
  return newClashes.map(({first, second, overlapMinutes}) => {
    const [firstName, secondName] = [first, second].map(
      set => getLineupEntry(index, set).artist.name,
    );
    return `${firstName} now clashes with ${secondName} by ${overlapMinutes} min.`;
  });
}

export interface LineupUpdate {
  previousPack: FestivalPack;
  pack: FestivalPack;
  changes: LineupChange[];
}

/** One notification text for all that an update does to the favourites, or null when it touches none. */
export function describeFavouriteChanges(
  {previousPack, pack, changes}: LineupUpdate,
  favouriteSetIds: ReadonlySet<string>,
): ChangeText | null {
  const favouriteChanges = changes.filter(change =>
    favouriteSetIds.has(change.setId),
  );
  const texts = favouriteChanges
    .slice(0, MAX_LISTED_CHANGE_COUNT)
    .map(change => describeChange(pack.festival, change));
  const [firstText] = texts;
  if (!firstText) {
    return null;
  }
  const clashLines = describeNewClashes(previousPack, pack, favouriteSetIds);
  if (favouriteChanges.length === 1) {
    return {
      title: firstText.title,
      body: [firstText.body, ...clashLines].join(' '),
    };
  }
  const unlistedNames = favouriteChanges
    .slice(MAX_LISTED_CHANGE_COUNT)
    .map(change => change.previous.artistName);
  const lines = [
    ...texts.map(({title, body}) => `${title}. ${body}`),
    ...(unlistedNames.length > 0
      ? [`Also changed: ${formatNameList(unlistedNames)}.`]
      : []),
    ...clashLines,
  ];
  return {
    title: `${formatCount(favouriteChanges.length, 'starred set')} changed`,
    body: lines.join('\n'),
  };
}
