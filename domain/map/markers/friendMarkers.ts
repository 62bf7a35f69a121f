import type {Friend} from '../../friends/friendLinks';
import type {Position} from '../../location/schemas';
import {formatNameList, joinDetails, shortenName} from '../../text/textFormat';
import {formatTimeAgo} from '../../time/timeFormat';
import {MINUTE_MS} from '../../time/units';
import {type Box, intersectsBox} from '../box';
import type {Projection} from '../projection';
import type {FriendsMarker} from './marker';
import {getMarkerBox} from './markerGeometry';

export interface FriendPosition {
  friend: Friend;
  fix: Position;
  isStale: boolean;
}

type FriendGroup = [FriendPosition, ...FriendPosition[]];

function formatAge(timeMs: number, nowMs: number): string {
  const minutes = Math.floor((nowMs - timeMs) / MINUTE_MS);
  return minutes < 1 ? 'now' : `${minutes} min`;
}

function createMarker(
  projection: Projection,
  group: FriendGroup,
  nowMs: number,
): FriendsMarker {
  const [{friend, fix}, ...others] = group;
  const name = shortenName(friend.displayName);
  const names = formatNameList(group.map(item => item.friend.displayName));
  return {
    kind: 'friends',
    key: `friend:${friend.uid}`,
    ...projection.projectPoint(fix),
    label: joinDetails([
      others.length === 0 ? name : `${name} +${others.length}`,
      formatAge(fix.at, nowMs),
    ]),
    description: `${names}, ${formatTimeAgo(fix.at, nowMs)}`,
    friends: group.map(item => ({...item.friend, isStale: item.isStale})),
  };
}

/** Friends whose markers would overlap at `scale` share one, at the latest of their fixes. */
export function buildFriendMarkers(
  projection: Projection,
  positions: readonly FriendPosition[],
  scale: number,
  nowMs: number,
): FriendsMarker[] {
  const latestFirst = [...positions].sort(
    (first, second) => second.fix.at - first.fix.at,
  );
  const clusters: {box: Box; group: FriendGroup}[] = [];
  for (const position of latestFirst) {
    const box = getMarkerBox(
      createMarker(projection, [position], nowMs),
      scale,
    );
    const cluster = clusters.find(other => intersectsBox(other.box, box));
    if (cluster) {
      cluster.group.push(position);
    } else {
      clusters.push({box, group: [position]});
    }
  }
  return clusters.map(({group}) => createMarker(projection, group, nowMs));
}
