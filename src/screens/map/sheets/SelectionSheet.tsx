import type {ReactElement} from 'react';

import {useDeferredSelection} from '../useDeferredSelection';
import {FacilitySheet} from './FacilitySheet';
import {FriendGroupSheet} from './FriendGroupSheet';
import {FriendSheet} from './FriendSheet';
import {PointSheet} from './PointSheet';
import {SavedLocationListSheet} from './SavedLocationListSheet';
import {SavedLocationSheet} from './SavedLocationSheet';
import {SaveLocationSheet} from './SaveLocationSheet';
import {StageListSheet} from './StageListSheet';
import {StageSheet} from './StageSheet';

/** The sheet for the selection, except for pins, whose sheets are in `MeetPinSheets`. */
export function SelectionSheet(): ReactElement | null {
  const selection = useDeferredSelection();
  switch (selection?.kind) {
    case 'stage':
      return <StageSheet stageId={selection.stageId} />;
    case 'stageList':
      return <StageListSheet />;
    case 'facility':
      return (
        <FacilitySheet
          facilityId={selection.facilityId}
          isNearest={selection.nearestOfKind !== undefined}
        />
      );
    case 'point':
      return <PointSheet point={selection.point} />;
    case 'friend':
      return <FriendSheet uid={selection.uid} />;
    case 'friendGroup':
      return <FriendGroupSheet uids={selection.uids} />;
    case 'savedLocation':
      return <SavedLocationSheet name={selection.name} />;
    case 'newSavedLocation':
      return <SaveLocationSheet point={selection.point} />;
    case 'savedLocationList':
      return <SavedLocationListSheet />;
    default:
      return null;
  }
}
