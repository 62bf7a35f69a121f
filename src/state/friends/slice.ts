import {createAction, createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {z} from 'zod';

import {normalizeFriendCode} from '../../../domain/friends/friendCode';
import {
  type CodeError,
  codeErrorSchema,
  type FriendCommand,
  friendCommandSchema,
  getCommandKey,
  type PeerCommand,
} from '../../../domain/friends/friendCommands';
import {stripInvitation} from '../../../domain/friends/invitationText';
import {
  type FriendLink,
  friendLinkSchema,
} from '../../../domain/friends/schemas';
import {accountReplaced} from '../account/slice';
import {isRevocation} from './commandOrder';

const rejectedCodeSchema = z.object({
  friendCode: z.string(),
  error: codeErrorSchema,
});
export type RejectedCode = z.infer<typeof rejectedCodeSchema>;

export const storedFriendsSchema = z.object({
  links: z.array(friendLinkSchema),
  /** Oldest first. */
  queuedCommands: z.array(friendCommandSchema),
  /** For each queued code, the users who were removed or declined after it was entered. */
  revokedUidsByCode: z.record(z.string(), z.array(z.string())).default({}),
  /** Codes that the server rejected after they had left the entry field. */
  rejectedCodes: z.array(rejectedCodeSchema),
});

interface FriendsState extends z.infer<typeof storedFriendsSchema> {
  codeEntry: {text: string; error: CodeError | null};
  /** The friend or request whose sheet is open. */
  openPeerUid: string | null;
  /** An attempt to send a command has failed since the queue was last empty. */
  isQueueDelayed: boolean;
}

const initialState: FriendsState = {
  links: [],
  queuedCommands: [],
  revokedUidsByCode: {},
  rejectedCodes: [],
  codeEntry: {text: '', error: null},
  openPeerUid: null,
  isQueueDelayed: false,
};

function isInEntryField(state: FriendsState, friendCode: string): boolean {
  return normalizeFriendCode(state.codeEntry.text) === friendCode;
}

function removeCommand(state: FriendsState, command: FriendCommand): void {
  state.queuedCommands = state.queuedCommands.filter(
    queued => getCommandKey(queued) !== getCommandKey(command),
  );
  if (command.kind === 'request') {
    delete state.revokedUidsByCode[command.friendCode];
  }
}

function recordRevocation(state: FriendsState, peerUid: string): void {
  for (const command of state.queuedCommands) {
    if (command.kind === 'request') {
      const revokedUids = state.revokedUidsByCode[command.friendCode] ?? [];
      state.revokedUidsByCode[command.friendCode] = [...revokedUids, peerUid];
    }
  }
}

const friendsSlice = createSlice({
  name: 'friends',
  initialState,
  reducers: {
    linksReceived: (state, action: PayloadAction<FriendLink[]>) => {
      state.links = action.payload;
      if (
        !state.links.some(({users}) =>
          users.some(uid => uid === state.openPeerUid),
        )
      ) {
        state.openPeerUid = null;
      }
    },
    /** The live query can be ahead of the response, so a link of the same request is kept. */
    requestConfirmed: (state, {payload: link}: PayloadAction<FriendLink>) => {
      const storedLink = state.links.find(({id}) => id === link.id);
      if (!storedLink || storedLink.createdAt < link.createdAt) {
        state.links = [...state.links.filter(({id}) => id !== link.id), link];
      }
    },
    /** Applies the command ahead of the live query, so that the old row does not reappear. */
    peerCommandConfirmed: (
      state,
      {payload: {kind, peerUid}}: PayloadAction<PeerCommand>,
    ) => {
      const link = state.links.find(({users}) => users.includes(peerUid));
      if (kind === 'remove') {
        state.links = state.links.filter(({id}) => id !== link?.id);
      } else if (link?.status === 'pending') {
        link.status = kind === 'accept' ? 'accepted' : 'declined';
      }
    },
    commandQueued: (state, action: PayloadAction<FriendCommand>) => {
      removeCommand(state, action.payload);
      state.queuedCommands.push(action.payload);
      if (isRevocation(action.payload)) {
        recordRevocation(state, action.payload.peerUid);
      }
    },
    commandDelayed: state => {
      state.isQueueDelayed = state.queuedCommands.length > 0;
    },
    commandDequeued: (state, action: PayloadAction<FriendCommand>) => {
      removeCommand(state, action.payload);
      state.isQueueDelayed &&= state.queuedCommands.length > 0;
    },
    codeTextChanged: (state, action: PayloadAction<string>) => {
      state.codeEntry = {text: stripInvitation(action.payload), error: null};
    },
    /** Empties the entry field, unless the user has typed another code since. */
    codeEntryFinished: (state, action: PayloadAction<string>) => {
      if (isInEntryField(state, action.payload)) {
        state.codeEntry = initialState.codeEntry;
      }
    },
    codeRejected: (state, {payload}: PayloadAction<RejectedCode>) => {
      if (isInEntryField(state, payload.friendCode)) {
        state.codeEntry.error = payload.error;
      } else {
        state.rejectedCodes.push(payload);
      }
    },
    rejectedCodeDismissed: (state, action: PayloadAction<string>) => {
      state.rejectedCodes = state.rejectedCodes.filter(
        ({friendCode}) => friendCode !== action.payload,
      );
    },
    openPeerChanged: (state, action: PayloadAction<string | null>) => {
      state.openPeerUid = action.payload;
    },
  },
  extraReducers: builder => {
    builder.addCase(accountReplaced, () => initialState);
  },
  selectors: {
    selectQueuedCommands: state => state.queuedCommands,
    /** Until a removal reaches the server, the removed friend can read every new upload. */
    selectHasQueuedRemoval: state =>
      state.queuedCommands.some(({kind}) => kind === 'remove'),
    selectUidsRevokedAfterCode: (state, friendCode: string) =>
      state.revokedUidsByCode[friendCode] ?? [],
    selectRejectedCodes: state => state.rejectedCodes,
    selectCodeEntry: state => state.codeEntry,
    selectOpenPeerUid: state => state.openPeerUid,
  },
});

export const friendsReducer = friendsSlice.reducer;
export const {
  linksReceived,
  requestConfirmed,
  peerCommandConfirmed,
  commandQueued,
  commandDelayed,
  commandDequeued,
  codeTextChanged,
  codeEntryFinished,
  codeRejected,
  rejectedCodeDismissed,
  openPeerChanged,
} = friendsSlice.actions;
export const {
  selectQueuedCommands,
  selectHasQueuedRemoval,
  selectUidsRevokedAfterCode,
  selectRejectedCodes,
  selectCodeEntry,
  selectOpenPeerUid,
} = friendsSlice.selectors;

/** Makes each slice erase what it stores about these uids. */
export const friendsRemoved = createAction<string[]>('friends/friendsRemoved');
