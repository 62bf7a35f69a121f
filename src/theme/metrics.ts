export const spacing = {xs: 4, sm: 8, md: 12, lg: 16, screen: 20, xl: 24};

export const radius = {
  tag: 8,
  tile: 12,
  control: 14,
  card: 16,
  sheet: 24,
  pill: 999,
};

export const MIN_TARGET_SIZE = 44;

/** Without the bottom safe-area inset. */
export const TAB_BAR_HEIGHT = 58;
