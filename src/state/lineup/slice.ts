import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import {
  NO_FILTERS,
  removeUnknownFilters,
  type SetFilters,
} from '../../../domain/lineup/setFilters';
import {packLoaded} from '../festival/slice';

export type LineupView = 'list' | 'timeline' | 'grid';

interface DaySelection {
  date: string;
  /** The end of the day on which the user chose `date`; after it the current day is shown again. */
  expiresAt: number;
}

interface LineupState {
  /** The festival that the other fields refer to. */
  festivalId: string | null;
  view: LineupView;
  daySelection: DaySelection | null;
  query: string;
  filters: SetFilters;
}

const initialState: LineupState = {
  festivalId: null,
  view: 'list',
  daySelection: null,
  query: '',
  filters: NO_FILTERS,
};

function toggleValue(values: string[], value: string): string[] {
  return values.includes(value)
    ? values.filter(other => other !== value)
    : [...values, value];
}

const lineupSlice = createSlice({
  name: 'lineup',
  initialState,
  reducers: {
    viewSelected: (state, action: PayloadAction<LineupView>) => {
      state.view = action.payload;
    },
    daySelected: (state, action: PayloadAction<DaySelection | null>) => {
      state.daySelection = action.payload;
    },
    queryChanged: (state, action: PayloadAction<string>) => {
      state.query = action.payload;
    },
    genreToggled: ({filters}, action: PayloadAction<string>) => {
      filters.genres = toggleValue(filters.genres, action.payload);
    },
    stageToggled: ({filters}, action: PayloadAction<string>) => {
      filters.stageIds = toggleValue(filters.stageIds, action.payload);
    },
    friendsOnlyChanged: ({filters}, action: PayloadAction<boolean>) => {
      filters.isFriendsOnly = action.payload;
    },
    /** The query named a genre or a stage, and the user chose to filter by it. */
    suggestionAccepted: (state, action: PayloadAction<SetFilters>) => {
      state.query = '';
      state.filters = action.payload;
    },
    filtersCleared: state => {
      state.filters = NO_FILTERS;
    },
  },
  extraReducers: builder => {
    builder.addCase(packLoaded, (state, {payload: pack}) =>
      pack.festival.id === state.festivalId
        ? {...state, filters: removeUnknownFilters(state.filters, pack)}
        : {...initialState, festivalId: pack.festival.id},
    );
  },
  selectors: {
    selectLineupView: state => state.view,
    selectDaySelection: state => state.daySelection,
    selectQuery: state => state.query,
    selectFilters: state => state.filters,
  },
});

export const lineupReducer = lineupSlice.reducer;
export const {
  viewSelected,
  daySelected,
  queryChanged,
  genreToggled,
  stageToggled,
  friendsOnlyChanged,
  suggestionAccepted,
  filtersCleared,
} = lineupSlice.actions;
export const {
  selectLineupView,
  selectDaySelection,
  selectQuery,
  selectFilters,
} = lineupSlice.selectors;
