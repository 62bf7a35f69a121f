import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {z} from 'zod';

import type {FacilityKind} from '../../../domain/festival/schemas';
import type {LatLng} from '../../../domain/geo/coordinates';
import {
  findSavedLocation,
  type SavedLocation,
  savedLocationSchema,
} from '../../../domain/map/savedLocations';
import type {MapTarget} from '../../services/navigationTarget';
import {packLoaded} from '../festival/slice';
import {navigationRequested} from '../navigation/slice';

/** Keeps the controls of the map hidden until a list sheet is measured. */
const ESTIMATED_SHEET_HEIGHT = 280;

export const storedMapSchema = z.object({
  savedLocationsByFestivalId: z.record(
    z.string(),
    z.array(savedLocationSchema),
  ),
});

/** The subject of the open sheet. */
export type MapSelection =
  | MapTarget
  | {kind: 'point'; point: LatLng}
  | {kind: 'facility'; facilityId: string; nearestOfKind?: FacilityKind}
  | {kind: 'friendGroup'; uids: string[]}
  | {kind: 'savedLocation'; name: string}
  | {kind: 'newSavedLocation'; point: LatLng}
  | {kind: 'savedLocationList'}
  | {kind: 'stageList'};

export type SheetKind = MapSelection['kind'] | 'pinDraft';

export interface Directions {
  point: LatLng;
  label: string;
  /** The route follows this subject as it moves, and ends when it leaves the map. */
  target?: MapSelection;
}

/** What the camera keeps in view until the user moves the map. */
export type CameraFocus =
  | {kind: 'grounds' | 'ownPosition' | 'route' | 'selection' | 'pressedPoint'}
  | {kind: 'point'; point: LatLng; minScale: number}
  | {kind: 'deselectedPoint'; point: LatLng};

interface MapState extends z.infer<typeof storedMapSchema> {
  /** The festival that the fields below refer to. */
  festivalId: string | null;
  selection: MapSelection | null;
  directions: Directions | null;
  cameraFocus: CameraFocus | null;
  centre: LatLng | null;
  sheetHeight: number;
  /** The sheet that `sheetHeight` was measured on. */
  measuredSheetKind: SheetKind | null;
}

type SavedLocationAction = PayloadAction<{
  festivalId: string;
  location: SavedLocation;
}>;

const initialState: MapState = {
  savedLocationsByFestivalId: {},
  festivalId: null,
  selection: null,
  directions: null,
  cameraFocus: {kind: 'grounds'},
  centre: null,
  sheetHeight: 0,
  measuredSheetKind: null,
};

function listOtherLocations(
  state: MapState,
  {festivalId, location}: SavedLocationAction['payload'],
): SavedLocation[] {
  const locations = state.savedLocationsByFestivalId[festivalId] ?? [];
  const sameNameLocation = findSavedLocation(locations, location.name);
  return locations.filter(other => other !== sameNameLocation);
}

const mapSlice = createSlice({
  name: 'map',
  initialState,
  reducers: {
    selectionChanged: (state, action: PayloadAction<MapSelection | null>) => {
      state.selection = action.payload;
      if (action.payload) {
        state.cameraFocus = {kind: 'selection'};
      }
    },
    /** Unlike `selectionChanged`, it keeps the zoom, and pans only if a sheet would cover the subject. */
    mapPressed: (state, action: PayloadAction<MapSelection | null>) => {
      state.selection = action.payload;
      state.cameraFocus = {kind: 'pressedPoint'};
    },
    directionsStarted: (state, action: PayloadAction<Directions>) => {
      state.directions = action.payload;
      state.selection = null;
      state.cameraFocus = {kind: 'route'};
    },
    directionsEnded: state => {
      state.directions = null;
    },
    cameraFocusChanged: (state, action: PayloadAction<CameraFocus | null>) => {
      state.cameraFocus = action.payload;
    },
    centreChanged: (state, action: PayloadAction<LatLng>) => {
      state.centre = action.payload;
    },
    sheetOpened: state => {
      state.sheetHeight = ESTIMATED_SHEET_HEIGHT;
    },
    sheetMeasured: (
      state,
      {payload}: PayloadAction<{kind: SheetKind | null; height: number}>,
    ) => {
      state.sheetHeight = payload.height;
      state.measuredSheetKind = payload.kind;
    },
    sheetClosed: state => {
      state.sheetHeight = 0;
      state.measuredSheetKind = null;
    },
    /** Replaces a location of the same name. */
    locationSaved: (state, {payload}: SavedLocationAction) => {
      state.savedLocationsByFestivalId[payload.festivalId] = [
        ...listOtherLocations(state, payload),
        payload.location,
      ];
    },
    savedLocationRemoved: (state, {payload}: SavedLocationAction) => {
      state.savedLocationsByFestivalId[payload.festivalId] = listOtherLocations(
        state,
        payload,
      );
    },
  },
  extraReducers: builder =>
    builder
      .addCase(navigationRequested, (state, {payload: target}) => {
        if (target.screen === 'Map') {
          state.selection = target.selection;
          if (target.selection) {
            state.cameraFocus = {kind: 'selection'};
          }
        }
      })
      .addCase(packLoaded, (state, {payload: {festival}}) => {
        if (festival.id !== state.festivalId) {
          state.festivalId = festival.id;
          state.selection = null;
          state.directions = null;
          state.cameraFocus = initialState.cameraFocus;
          state.centre = null;
        }
      }),
  selectors: {
    selectMapSelection: state => state.selection,
    selectDirections: state => state.directions,
    selectCameraFocus: state => state.cameraFocus,
    /** The centre of the uncovered part of the map; null until the map has been shown. */
    selectMapCentre: state => state.centre,
    selectSheetHeight: state => state.sheetHeight,
    selectMeasuredSheetKind: state => state.measuredSheetKind,
  },
});

export const mapReducer = mapSlice.reducer;
export const {
  selectionChanged,
  mapPressed,
  directionsStarted,
  directionsEnded,
  cameraFocusChanged,
  centreChanged,
  sheetOpened,
  sheetMeasured,
  sheetClosed,
  locationSaved,
  savedLocationRemoved,
} = mapSlice.actions;
export const {
  selectMapSelection,
  selectDirections,
  selectCameraFocus,
  selectMapCentre,
  selectSheetHeight,
  selectMeasuredSheetKind,
} = mapSlice.selectors;
