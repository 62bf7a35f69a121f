import type {Facility, FacilityKind} from '../festival/schemas';

export const FACILITY_KIND_NAMES: Record<FacilityKind, string> = {
  water: 'Water point',
  toilet: 'Toilets',
  medical: 'First aid',
  food: 'Food stall',
  bar: 'Bar',
  info: 'Information',
  entrance: 'Entrance',
  camping: 'Campsite',
  charging: 'Phone charging',
  landmark: 'Landmark',
};

export function getFacilityName({name, kind}: Facility): string {
  return name ?? FACILITY_KIND_NAMES[kind];
}
