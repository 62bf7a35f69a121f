import type {FestivalPack, Stage} from '../../domain/festival/schemas';
import {getDistanceM, type LatLng} from '../../domain/geo/coordinates';
import {findStageAt} from '../../domain/location/stageLookup';
import {MINUTE_MS} from '../../domain/time/units';
import {listWalkPositions} from '../fakes/fakeWalking';
import type {PhoneRegistry} from './phoneRegistry';
import {repeatTask} from './repeatTask';
import type {SimulatedUser} from './simulatedUser';

const DWELL_TIME_MS = 3 * MINUTE_MS;

/** The centre of a random stage; undefined when no stage has a location. */
export function getRandomStagePoint({
  stages,
}: FestivalPack): LatLng | undefined {
  const points = stages.flatMap(({centroid}) => centroid ?? []);
  return points[Math.floor(Math.random() * points.length)];
}

export function startWalk(
  user: SimulatedUser,
  destination: LatLng | null | undefined,
): void {
  if (user.pack && user.position && destination) {
    const {lat, lng} = destination;
    user.remainingPositions = listWalkPositions(user.pack, user.position, {
      lat,
      lng,
    });
  }
}

/** Walks from stage to stage along the paths, and stops at each for `DWELL_TIME_MS`. */
export function startMovement(user: SimulatedUser): void {
  let departureTime = Date.now() + Math.random() * MINUTE_MS;
  repeatTask('advancePosition', () => {
    const nextPosition = user.remainingPositions.shift();
    if (user.position && nextPosition) {
      user.totals.distanceM += getDistanceM(user.position, nextPosition);
      user.position = nextPosition;
      departureTime = Date.now() + DWELL_TIME_MS;
    } else if (user.pack && Date.now() >= departureTime) {
      startWalk(user, getRandomStagePoint(user.pack));
    }
  });
}

/** Walks to each stage that the latest preview user enters. */
export function startFollowingPhone(
  user: SimulatedUser,
  phones: PhoneRegistry,
): void {
  let previousStage: Stage | null = null;
  repeatTask('followPhone', () => {
    const position = phones.listPhones()[0]?.position;
    const stage =
      user.pack && position ? findStageAt(position, user.pack.stages) : null;
    if (stage !== previousStage) {
      previousStage = stage;
      startWalk(user, stage?.centroid);
    }
  });
}
