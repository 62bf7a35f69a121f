export interface SetFilters {
  /** A set matches when its artist has any of these; empty matches every set. */
  genres: string[];
  stageIds: string[];
  isFriendsOnly: boolean;
}

export const NO_FILTERS: SetFilters = {
  genres: [],
  stageIds: [],
  isFriendsOnly: false,
};
