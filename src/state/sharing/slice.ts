import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {z} from 'zod';

import {
  type LocationFix,
  locationFixSchema,
} from '../../../domain/location/schemas';
import {serverOffsetMeasured} from '../device/slice';

export const storedSharingSchema = z.object({
  /** The "Share my location" switch. */
  isEnabled: z.boolean(),
  /** When the switch was last turned on; null if it never was. */
  enabledAt: z.number().nullable(),
  /** The festival within 5 km of the last known position, or null. */
  nearbyFestivalId: z.string().nullable(),
  /** True from the start of an upload until the server confirms the deletion. */
  mayHaveServerFix: z.boolean(),
  /** Null from the start of an upload until sharing stops. */
  uploadsStoppedAt: z.number().nullable(),
  friendFixes: z.array(locationFixSchema),
  fixesUpdatedAt: z.number().nullable(),
});

interface FixUpload {
  pendingFix: LocationFix | null;
  /** Since when a fix has been pending without a successful upload. */
  pendingSince: number | null;
  uploadedFixAt: number | null;
}

interface SharingState extends z.infer<typeof storedSharingSchema> {
  upload: FixUpload;
  isBackgroundSessionActive: boolean;
}

const initialState: SharingState = {
  isEnabled: false,
  enabledAt: null,
  nearbyFestivalId: null,
  mayHaveServerFix: false,
  uploadsStoppedAt: null,
  friendFixes: [],
  fixesUpdatedAt: null,
  upload: {pendingFix: null, pendingSince: null, uploadedFixAt: null},
  isBackgroundSessionActive: false,
};

function resetUpload(state: SharingState): void {
  state.upload = initialState.upload;
}

const sharingSlice = createSlice({
  name: 'sharing',
  initialState,
  reducers: {
    sharingEnabled: (state, {payload: nowMs}: PayloadAction<number>) => {
      state.isEnabled = true;
      state.enabledAt = nowMs;
    },
    sharingDisabled: state => {
      state.isEnabled = false;
    },
    nearbyFestivalChanged: (state, action: PayloadAction<string | null>) => {
      state.nearbyFestivalId = action.payload;
    },
    fixQueued: (
      {upload},
      {payload: {fix, nowMs}}: PayloadAction<{fix: LocationFix; nowMs: number}>,
    ) => {
      // The rules refuse an older `at`, which a phone clock that was set back would produce.
      const at = Math.max(fix.at, upload.uploadedFixAt ?? 0);
      upload.pendingFix = {...fix, at};
      upload.pendingSince ??= nowMs;
    },
    fixUploadStarted: state => {
      state.mayHaveServerFix = true;
      state.uploadsStoppedAt = null;
    },
    fixUploaded: ({upload}, {payload: fix}: PayloadAction<LocationFix>) => {
      // No fix is pending when uploads stopped during the request.
      if (upload.pendingFix) {
        const nextFix =
          upload.pendingFix.at > fix.at ? upload.pendingFix : null;
        upload.pendingFix = nextFix;
        upload.pendingSince = nextFix?.at ?? null;
        upload.uploadedFixAt = fix.at;
      }
    },
    fixUploadsStopped: (state, {payload: nowMs}: PayloadAction<number>) => {
      resetUpload(state);
      state.uploadsStoppedAt ??= nowMs;
    },
    serverFixDeleted: state => {
      state.mayHaveServerFix = false;
    },
    friendFixesReceived: (
      state,
      {payload}: PayloadAction<{fixes: LocationFix[]; nowMs: number}>,
    ) => {
      state.friendFixes = payload.fixes;
      state.fixesUpdatedAt = payload.nowMs;
    },
    friendFixRemoved: (state, action: PayloadAction<string>) => {
      state.friendFixes = state.friendFixes.filter(
        ({uid}) => uid !== action.payload,
      );
    },
    backgroundSessionChanged: (state, action: PayloadAction<boolean>) => {
      state.isBackgroundSessionActive = action.payload;
    },
  },
  extraReducers: builder => {
    // `at` was computed with the previous offset.
    builder.addCase(serverOffsetMeasured, resetUpload);
  },
});

export const sharingReducer = sharingSlice.reducer;
export const {
  sharingEnabled,
  sharingDisabled,
  nearbyFestivalChanged,
  fixQueued,
  fixUploadStarted,
  fixUploaded,
  fixUploadsStopped,
  serverFixDeleted,
  friendFixesReceived,
  friendFixRemoved,
  backgroundSessionChanged,
} = sharingSlice.actions;
