import {createContext, useContext} from 'react';

import type {FestivalPack} from '../../domain/festival/schemas';

export const FestivalPackContext = createContext<FestivalPack | null>(null);

/** The active festival, for the screens that are mounted only while there is one. */
export function useFestivalPack(): FestivalPack {
  const pack = useContext(FestivalPackContext);
  if (!pack) {
    throw new Error('useFestivalPack was called with no active festival');
  }
  return pack;
}
