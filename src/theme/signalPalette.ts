import {darkPalette} from './palette';

/** The Find Nearby scale, from the weakest signal to the strongest. Both themes use it. */
export const SIGNAL_COLORS = ['#4D7CFF', '#B79CFF', '#FF9F5A', '#FF5F52'];
/** The signal level at each of `SIGNAL_COLORS`. */
export const SIGNAL_COLOR_LEVELS = [0.1, 0.38, 0.66, 0.92];
export const TEXT_ON_SIGNAL_COLOR = darkPalette.textOnFill;
