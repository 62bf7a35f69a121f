import type {ComponentType} from 'react';

import type {FestivalPack} from '../../domain/festival/schemas';

export interface MapViewProps {
  pack: FestivalPack;
}

export type MapViewComponent = ComponentType<MapViewProps>;
