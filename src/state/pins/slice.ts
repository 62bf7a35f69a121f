import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {z} from 'zod';

import type {LatLng} from '../../../domain/geo/coordinates';
import type {PinDraft} from '../../../domain/pins/pinDraft';
import {type MeetPin, meetPinSchema} from '../../../domain/pins/schemas';
import {
  advanceRevision,
  INITIAL_REVISIONS,
  markRevisionSynced,
  revisionsSchema,
} from '../sync/revision';

/** Without the uid, since a pin can be dropped before the first sign-in. */
const ownPinSchema = meetPinSchema.omit({ownerUid: true});
export type OwnPin = z.infer<typeof ownPinSchema>;

export const storedPinsSchema = revisionsSchema.extend({
  ownPin: ownPinSchema.nullable(),
  friendPins: z.array(meetPinSchema),
});

interface PinsState extends z.infer<typeof storedPinsSchema> {
  draft: PinDraft | null;
}

const initialState: PinsState = {
  ...INITIAL_REVISIONS,
  ownPin: null,
  friendPins: [],
  draft: null,
};

const pinsSlice = createSlice({
  name: 'pins',
  initialState,
  reducers: {
    pinDraftOpened: (state, action: PayloadAction<PinDraft>) => {
      state.draft = action.payload;
    },
    pinDraftMoved: (state, action: PayloadAction<LatLng>) => {
      if (state.draft) {
        state.draft.point = action.payload;
      }
    },
    pinDraftClosed: state => {
      state.draft = null;
    },
    ownPinChanged: (
      state,
      {payload}: PayloadAction<{pin: OwnPin | null; nowMs: number}>,
    ) => {
      state.ownPin = payload.pin;
      advanceRevision(state, payload.nowMs);
    },
    ownPinSynced: (state, action: PayloadAction<number>) => {
      markRevisionSynced(state, action.payload);
    },
    friendPinsReceived: (state, action: PayloadAction<MeetPin[]>) => {
      state.friendPins = action.payload;
    },
  },
  selectors: {selectPinDraft: state => state.draft},
});

export const pinsReducer = pinsSlice.reducer;
export const {
  pinDraftOpened,
  pinDraftMoved,
  pinDraftClosed,
  ownPinChanged,
  ownPinSynced,
  friendPinsReceived,
} = pinsSlice.actions;
export const {selectPinDraft} = pinsSlice.selectors;
