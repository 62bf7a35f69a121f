import type {MapScene} from '../../../domain/map/scene';
import {getMapPalette} from '../../theme/mapPalette';
import {applyOpacity, type Theme} from '../../theme/theme';

export const ROUTE_WIDTH = 5;
export const ROUTE_OUTLINE_WIDTH = 1.5;

interface StageStyle {
  fillColor: string;
  strokeColor: string;
  strokeWidth: number;
}

export function getStageStyle(color: string, isSelected: boolean): StageStyle {
  return {
    fillColor: applyOpacity(color, isSelected ? 0.3 : 0.17),
    strokeColor: color,
    strokeWidth: isSelected ? 3 : 1.5,
  };
}

/** Grounds without a boundary extend to every edge of the map. */
export function getBackdropColor(theme: Theme, scene: MapScene): string {
  return scene.areas.some(area => area.kind === 'boundary')
    ? theme.colors.background
    : getMapPalette(theme).areas.boundary.fill;
}
