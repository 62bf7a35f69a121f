export interface Palette {
  background: string;
  surface: string;
  surfaceRaised: string;
  border: string;
  /** The unfilled part of a progress bar, ring or switch. */
  track: string;
  backdrop: string;
  text: string;
  textMuted: string;
  textOnFill: string;
  accent: string;
  favourite: string;
  warning: string;
  danger: string;
  success: string;
  meetPin: string;
}

export const darkPalette: Palette = {
  background: '#0B0E15',
  surface: '#151923',
  surfaceRaised: '#1E2330',
  border: '#FFFFFF1A',
  track: '#FFFFFF1F',
  backdrop: '#000000A6',
  text: '#F2F4F8',
  textMuted: '#A0A8B8',
  textOnFill: '#0B0E15',
  accent: '#7AA2FF',
  favourite: '#FFC24B',
  warning: '#FFC24B',
  danger: '#FF7A70',
  success: '#4CD08A',
  meetPin: '#FF85C8',
};

export const lightPalette: Palette = {
  background: '#F1F2F6',
  surface: '#FFFFFF',
  surfaceRaised: '#F7F8FB',
  border: '#0000001A',
  track: '#0000001F',
  backdrop: '#11162473',
  text: '#111624',
  textMuted: '#555E70',
  textOnFill: '#FFFFFF',
  accent: '#2853C6',
  favourite: '#C27C00',
  warning: '#855400',
  danger: '#B8261C',
  success: '#146B3A',
  meetPin: '#AD1A6C',
};

export const darkCategoricalPalette = [
  '#B79CFF',
  '#FF9F5A',
  '#4FD1D9',
  '#B5DB5A',
  '#D9B99B',
  '#DD9BF0',
  '#8FE0C0',
  '#E3DA7A',
];

export const lightCategoricalPalette = [
  '#6238C8',
  '#9C4308',
  '#0A6870',
  '#48660A',
  '#6F4E30',
  '#86269E',
  '#17654A',
  '#625A00',
];
