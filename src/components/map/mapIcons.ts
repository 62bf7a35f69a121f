import type {FacilityKind} from '../../../domain/festival/schemas';
import {CAR_NAME, TENT_NAME} from '../../../domain/map/savedLocations';
import {getMapPalette} from '../../theme/mapPalette';
import type {Theme} from '../../theme/theme';
import type {IconName} from '../Icon';

export const FACILITY_ICONS: Record<FacilityKind, IconName> = {
  water: 'water',
  toilet: 'toilet',
  medical: 'medical-bag',
  food: 'food',
  bar: 'glass-mug-variant',
  info: 'information-variant',
  entrance: 'gate',
  camping: 'tent',
  charging: 'battery-charging',
  landmark: 'star-four-points',
};

/** Only the two kinds that a user may need urgently have a colour. */
export function getFacilityColor(theme: Theme, kind: FacilityKind): string {
  if (kind === 'medical') {
    return theme.colors.danger;
  }
  return kind === 'water'
    ? getMapPalette(theme).drinkingWater
    : theme.colors.textMuted;
}

export function getSavedLocationIcon(name: string): IconName {
  if (name === TENT_NAME) {
    return 'tent';
  }
  return name === CAR_NAME ? 'car' : 'bookmark';
}
