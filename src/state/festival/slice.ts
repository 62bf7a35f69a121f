import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {z} from 'zod';

import {
  type Festival,
  type FestivalPack,
  festivalSchema,
} from '../../../domain/festival/schemas';

export const storedFestivalSchema = z.object({
  activeFestivalId: z.string().nullable(),
  publishedFestivals: z.array(festivalSchema),
});

export type DownloadFailureCause = 'connection' | 'storage' | 'invalidData';

export type DownloadState =
  | {status: 'running'; progress: number}
  | {status: 'failed'; cause: DownloadFailureCause};

interface FestivalState extends z.infer<typeof storedFestivalSchema> {
  catalogStatus: 'loading' | 'loaded' | 'failed';
  /** The version of each festival that is in storage. */
  installedById: Record<string, Festival>;
  downloadsById: Record<string, DownloadState>;
  /** The festival to open when it is ready. */
  requestedFestivalId: string | null;
  /** The records of the active festival. Other downloads stay in storage. */
  pack: FestivalPack | null;
}

const initialState: FestivalState = {
  activeFestivalId: null,
  publishedFestivals: [],
  catalogStatus: 'loading',
  installedById: {},
  downloadsById: {},
  requestedFestivalId: null,
  pack: null,
};

const festivalSlice = createSlice({
  name: 'festival',
  initialState,
  reducers: {
    catalogRequested: state => {
      state.catalogStatus = 'loading';
    },
    catalogReceived: (state, action: PayloadAction<Festival[]>) => {
      state.catalogStatus = 'loaded';
      state.publishedFestivals = action.payload;
    },
    catalogFailed: state => {
      state.catalogStatus = 'failed';
    },
    festivalRequested: (state, action: PayloadAction<string | null>) => {
      state.requestedFestivalId = action.payload;
    },
    downloadChanged: (
      state,
      {payload}: PayloadAction<{festivalId: string; download: DownloadState}>,
    ) => {
      state.downloadsById[payload.festivalId] = payload.download;
    },
    festivalInstalled: (
      state,
      {payload: festival}: PayloadAction<Festival>,
    ) => {
      state.installedById[festival.id] = festival;
      delete state.downloadsById[festival.id];
    },
    festivalUninstalled: (
      state,
      {payload: festivalId}: PayloadAction<string>,
    ) => {
      delete state.installedById[festivalId];
      if (state.activeFestivalId === festivalId) {
        state.activeFestivalId = null;
        state.pack = null;
      }
    },
    /** A festival became the active one, or the active one has a new version. */
    packLoaded: {
      // Immer skips a frozen object; freezing every record would cost more than parsing them.
      prepare: (pack: FestivalPack) => ({payload: Object.freeze(pack)}),
      reducer: (state, {payload: pack}: PayloadAction<FestivalPack>) => {
        state.activeFestivalId = pack.festival.id;
        state.pack = pack;
      },
    },
  },
});

export const festivalReducer = festivalSlice.reducer;
export const {
  catalogRequested,
  catalogReceived,
  catalogFailed,
  festivalRequested,
  downloadChanged,
  festivalInstalled,
  festivalUninstalled,
  packLoaded,
} = festivalSlice.actions;
