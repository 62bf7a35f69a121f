import {createAction, createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {z} from 'zod';

import {
  type Profile,
  profileSchema,
  type User,
  userSchema,
} from '../../../domain/account/schemas';
import type {PushMessage} from '../../../domain/push/schemas';
import {
  advanceRevision,
  INITIAL_REVISIONS,
  markRevisionSynced,
  revisionsSchema,
} from '../sync/revision';

export const storedAccountSchema = revisionsSchema.extend({
  /** Null until First launch is complete. */
  displayName: z.string().nullable(),
  pushEndpoint: z.string().nullable(),
  /** The profile that `revision` refers to. */
  queuedProfile: profileSchema.nullable(),
  /** The last user document read from the server. */
  user: userSchema.nullable(),
  isDeletionPending: z.boolean(),
  isDeletedOnServer: z.boolean(),
});

interface AccountState extends z.infer<typeof storedAccountSchema> {
  /** `ready` means that the user document exists. */
  sessionStatus: 'signingIn' | 'retrying' | 'signedIn' | 'ready';
}

const initialState: AccountState = {
  ...INITIAL_REVISIONS,
  displayName: null,
  pushEndpoint: null,
  queuedProfile: null,
  user: null,
  isDeletionPending: false,
  isDeletedOnServer: false,
  sessionStatus: 'signingIn',
};

const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    displayNameChanged: (state, action: PayloadAction<string>) => {
      state.displayName = action.payload;
    },
    signInFailed: state => {
      state.sessionStatus = 'retrying';
    },
    signInSucceeded: state => {
      state.sessionStatus = 'signedIn';
    },
    /** The server no longer has the stored account, so nothing that was uploaded under it exists. */
    accountReplaced: state => {
      state.user = null;
      state.syncedRevision = 0;
    },
    sessionStarted: (
      state,
      {payload}: PayloadAction<{user: User; pushEndpoint: string}>,
    ) => {
      state.sessionStatus = 'ready';
      state.user = payload.user;
      state.pushEndpoint = payload.pushEndpoint;
    },
    userReceived: (state, action: PayloadAction<User>) => {
      state.user = action.payload;
    },
    profileQueued: (
      state,
      {payload}: PayloadAction<{profile: Profile; nowMs: number}>,
    ) => {
      state.queuedProfile = payload.profile;
      // The rules refuse a revision below the server's.
      state.revision = Math.max(state.revision, state.user?.revision ?? 0);
      advanceRevision(state, payload.nowMs);
    },
    profileSynced: (state, action: PayloadAction<number>) => {
      markRevisionSynced(state, action.payload);
    },
    deletionRequested: state => {
      state.isDeletionPending = true;
    },
    serverDeletionFinished: state => {
      state.isDeletedOnServer = true;
    },
  },
});

export const accountReducer = accountSlice.reducer;
export const {
  displayNameChanged,
  signInFailed,
  signInSucceeded,
  accountReplaced,
  sessionStarted,
  userReceived,
  profileQueued,
  profileSynced,
  deletionRequested,
  serverDeletionFinished,
} = accountSlice.actions;

/** Resets every slice except `device`. */
export const localDataErased = createAction('account/localDataErased');

/** Carries each unexpired push message to the feature that handles its `kind`. */
export const pushMessageReceived = createAction<PushMessage>(
  'account/pushMessageReceived',
);
