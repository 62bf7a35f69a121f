import type {AreaKind} from '../../domain/festival/schemas';
import type {Theme} from './theme';

interface AreaColors {
  fill: string;
  outline: string;
  /** Trees, tents or waves. */
  symbol: string;
  text: string;
}

export interface MapPalette {
  areas: Record<AreaKind, AreaColors>;
  path: string;
  pathOutline: string;
  stageFloor: string;
  drinkingWater: string;
  /** The ring around the own position. */
  ownDotOutline: string;
}

const darkMapPalette: MapPalette = {
  areas: {
    boundary: {
      fill: '#142123',
      outline: '#33464A',
      symbol: '#33464A',
      text: '#A0A8B8',
    },
    woodland: {
      fill: '#173229',
      outline: '#1C3C30',
      symbol: '#245840',
      text: '#9CCFB0',
    },
    lake: {
      fill: '#1C3050',
      outline: '#2C4874',
      symbol: '#3A5B8C',
      text: '#A5C3F0',
    },
    campsite: {
      fill: '#272A24',
      outline: '#35382E',
      symbol: '#4D4B39',
      text: '#C4BC9E',
    },
  },
  path: '#3D4A5C',
  pathOutline: '#0F181B',
  stageFloor: '#151923',
  drinkingWater: '#6CC4F5',
  ownDotOutline: '#FFFFFF',
};

const lightMapPalette: MapPalette = {
  areas: {
    boundary: {
      fill: '#E1ECDD',
      outline: '#A9BDA6',
      symbol: '#A9BDA6',
      text: '#555E70',
    },
    woodland: {
      fill: '#C8DFC8',
      outline: '#BCD6BD',
      symbol: '#9CC5A3',
      text: '#1F4D30',
    },
    lake: {
      fill: '#B7D3EC',
      outline: '#9DC0E2',
      symbol: '#E4F0FA',
      text: '#1F4570',
    },
    campsite: {
      fill: '#ECE7D2',
      outline: '#DDD6BA',
      symbol: '#D3C8A0',
      text: '#574C22',
    },
  },
  path: '#FFFFFF',
  pathOutline: '#CBD8C8',
  stageFloor: '#FFFFFF',
  drinkingWater: '#0B679E',
  ownDotOutline: '#FFFFFF',
};

export function getMapPalette({isDark}: Theme): MapPalette {
  return isDark ? darkMapPalette : lightMapPalette;
}
