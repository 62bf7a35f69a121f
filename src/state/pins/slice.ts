import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import type {LatLng} from '../../../domain/geo/coordinates';
import {
  type PlannedMeeting,
  updateDepartureReminder,
} from '../../../domain/pins/departureReminder';
import type {PinDraft} from '../../../domain/pins/pinDraft';
import type {MeetPin, PinReply} from '../../../domain/pins/schemas';
import type {PinVersion} from '../../services/backendServices';
import {accountReplaced} from '../account/slice';
import {friendsRemoved} from '../friends/slice';
import {
  advanceRevision,
  INITIAL_REVISIONS,
  markRevisionSynced,
} from '../sync/revision';
import type {OwnPin, OwnReply, PinAlert, StoredPins} from './storedPins';

export {storedPinsSchema} from './storedPins';

interface PinsState extends StoredPins {
  draft: PinDraft | null;
  /** An upload has taken so long that the connection counts as lost. */
  isUploadDelayed: boolean;
  /** The server's copy of the own pin has been read since launch. */
  isRestored: boolean;
}

const initialState: PinsState = {
  ...INITIAL_REVISIONS,
  ownPin: null,
  serverCopyExpiresAt: null,
  ownReplies: [],
  friendPins: [],
  friendReplies: [],
  alerts: [],
  departureReminders: [],
  draft: null,
  isUploadDelayed: false,
  isRestored: false,
};

function findOwnReply(
  state: PinsState,
  ownerUid: string,
): OwnReply | undefined {
  return state.ownReplies.find(({reply}) => reply.pinOwnerUid === ownerUid);
}

function findAlert(state: PinsState, ownerUid: string): PinAlert | undefined {
  return state.alerts.find(({senderUid}) => senderUid === ownerUid);
}

const pinsSlice = createSlice({
  name: 'pins',
  initialState,
  reducers: {
    pinDraftOpened: (state, action: PayloadAction<PinDraft>) => {
      state.draft = action.payload;
    },
    pinDraftMoved: (state, action: PayloadAction<LatLng>) => {
      state.draft &&= {...state.draft, point: action.payload};
    },
    pinDraftEdited: (
      state,
      action: PayloadAction<Partial<Pick<PinDraft, 'note' | 'meeting'>>>,
    ) => {
      state.draft &&= {...state.draft, ...action.payload};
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
    ownPinSynced: (
      state,
      {payload}: PayloadAction<{pin: OwnPin | null; revision: number}>,
    ) => {
      state.serverCopyExpiresAt = payload.pin?.expiresAt ?? null;
      markRevisionSynced(state, payload.revision);
    },
    ownPinRestored: (state, {payload}: PayloadAction<PinVersion | null>) => {
      state.isRestored = true;
      if (payload && payload.revision > state.revision) {
        state.ownPin = payload.pin;
        state.serverCopyExpiresAt = payload.pin?.expiresAt ?? null;
        state.revision = payload.revision;
        markRevisionSynced(state, payload.revision);
      }
    },
    ownReplyChanged: (
      state,
      {payload}: PayloadAction<Pick<OwnReply, 'reply' | 'expiresAt'>>,
    ) => {
      const previous = findOwnReply(state, payload.reply.pinOwnerUid);
      const ownReply = {...INITIAL_REVISIONS, ...previous, ...payload};
      advanceRevision(ownReply, payload.reply.at);
      state.ownReplies = [
        ...state.ownReplies.filter(other => other !== previous),
        ownReply,
      ];
    },
    ownReplySynced: (state, {payload}: PayloadAction<OwnReply>) => {
      const ownReply = findOwnReply(state, payload.reply.pinOwnerUid);
      if (ownReply) {
        markRevisionSynced(ownReply, payload.revision);
      }
    },
    uploadDelayChanged: (state, action: PayloadAction<boolean>) => {
      state.isUploadDelayed = action.payload;
    },
    friendPinsReceived: (state, action: PayloadAction<MeetPin[]>) => {
      state.friendPins = action.payload;
    },
    friendRepliesReceived: (state, action: PayloadAction<PinReply[]>) => {
      state.friendReplies = action.payload;
    },
    alertReceived: (
      state,
      {payload}: PayloadAction<Omit<PinAlert, 'isPending' | 'notifiedPoint'>>,
    ) => {
      const previous = findAlert(state, payload.senderUid);
      if (previous && previous.createdAt > payload.createdAt) {
        return;
      }
      const notifiedPoint =
        previous?.pinId === payload.pinId ? previous.notifiedPoint : null;
      state.alerts = [
        ...state.alerts.filter(other => other !== previous),
        {...payload, isPending: true, notifiedPoint},
      ];
    },
    alertShown: (state, {payload: pin}: PayloadAction<MeetPin>) => {
      const alert = findAlert(state, pin.ownerUid);
      if (alert) {
        alert.isPending = false;
        alert.notifiedPoint = {lat: pin.lat, lng: pin.lng};
      }
    },
    plannedMeetingsChanged: (
      state,
      {payload}: PayloadAction<{meetings: PlannedMeeting[]; nowMs: number}>,
    ) => {
      state.departureReminders = payload.meetings.map(meeting =>
        updateDepartureReminder(
          state.departureReminders.find(({pinId}) => pinId === meeting.pinId),
          meeting,
          payload.nowMs,
        ),
      );
    },
    expiryReached: (state, {payload: nowMs}: PayloadAction<number>) => {
      const isActive = ({expiresAt}: {expiresAt: number}): boolean =>
        expiresAt > nowMs;
      state.friendPins = state.friendPins.filter(isActive);
      state.ownReplies = state.ownReplies.filter(isActive);
      state.alerts = state.alerts.filter(isActive);
      if (state.ownPin && !isActive(state.ownPin)) {
        state.ownPin = null;
        state.draft &&= {...state.draft, mode: 'new'};
      }
    },
  },
  extraReducers: builder => {
    builder.addCase(accountReplaced, state => {
      state.syncedRevision = 0;
      state.serverCopyExpiresAt = null;
    });
    builder.addCase(friendsRemoved, (state, {payload: uids}) => {
      const isKept = (uid: string): boolean => !uids.includes(uid);
      state.friendPins = state.friendPins.filter(pin => isKept(pin.ownerUid));
      state.friendReplies = state.friendReplies.filter(({uid}) => isKept(uid));
      state.ownReplies = state.ownReplies.filter(({reply}) =>
        isKept(reply.pinOwnerUid),
      );
      state.alerts = state.alerts.filter(({senderUid}) => isKept(senderUid));
    });
  },
  selectors: {
    selectPinDraft: state => state.draft,
    selectPinAlert: findAlert,
    selectOwnReply: (state, pin: MeetPin): OwnReply | null => {
      const ownReply = findOwnReply(state, pin.ownerUid);
      return ownReply?.reply.pinId === pin.id ? ownReply : null;
    },
  },
});

export const pinsReducer = pinsSlice.reducer;
export const {
  pinDraftOpened,
  pinDraftMoved,
  pinDraftEdited,
  pinDraftClosed,
  ownPinChanged,
  ownPinSynced,
  ownPinRestored,
  ownReplyChanged,
  ownReplySynced,
  uploadDelayChanged,
  friendPinsReceived,
  friendRepliesReceived,
  alertReceived,
  alertShown,
  plannedMeetingsChanged,
  expiryReached,
} = pinsSlice.actions;
export const {selectPinDraft, selectPinAlert, selectOwnReply} =
  pinsSlice.selectors;
