import type {AreaKind, FacilityKind} from '../../festival/schemas';
import type {Friend} from '../../friends/friendLinks';
import type {PlanarPoint} from '../../routing/pathGraph';

interface MarkerBase<Kind> extends PlanarPoint {
  kind: Kind;
  key: string;
  /** Spoken by screen readers. */
  description: string;
  label: string | null;
}

export interface StageMarker extends MarkerBase<'stage'> {
  stageId: string;
  rank: number;
  isSelected: boolean;
  /** False when the label is wider than the stage, and needs a background of its own. */
  isInsideOutline: boolean;
  /** Names the artist who is playing, when there is room for a second line. */
  nowText: string | null;
}

export interface FacilityMarker extends MarkerBase<'facility'> {
  facilityId: string;
  facilityKind: FacilityKind;
  isHighlighted: boolean;
}

export interface FacilityClusterMarker extends MarkerBase<'facilityCluster'> {
  facilityKind: FacilityKind;
  isHighlighted: boolean;
  facilityCount: number;
  /** The camera scale at which the cluster splits. */
  expansionScale: number;
}

export interface AreaMarker extends MarkerBase<'area'> {
  areaKind: AreaKind;
}

export interface FriendsMarker extends MarkerBase<'friends'> {
  /** Latest fix first. */
  friends: (Friend & {isStale: boolean})[];
}

interface PinMarker extends MarkerBase<'pin'> {
  ownerUid: string;
  isOwn: boolean;
}

interface SavedLocationMarker extends MarkerBase<'savedLocation'> {
  label: string;
}

/** `localPin` is a draft or a pin from a link; `destination` is a point that has no other marker. */
export type PointMarker = MarkerBase<
  'ownPosition' | 'localPin' | 'destination'
>;

/** Something drawn at a scene point, at the same size at every scale. */
export type MapMarker =
  | StageMarker
  | FacilityMarker
  | FacilityClusterMarker
  | AreaMarker
  | FriendsMarker
  | PinMarker
  | SavedLocationMarker
  | PointMarker;
