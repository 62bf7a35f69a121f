import {useEffect, useState} from 'react';

/** About two rows beyond each edge; every mounted row renders again on a keystroke. */
const DRAW_DISTANCE = 180;
const OVERSCAN_DELAY_MS = 200;

/** The `drawDistance` of a new FlashList, which would otherwise mount visible and hidden rows in one task. */
export function useDrawDistance(): number {
  const [drawDistance, setDrawDistance] = useState(0);
  useEffect(() => {
    const timer = setTimeout(
      () => setDrawDistance(DRAW_DISTANCE),
      OVERSCAN_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, []);
  return drawDistance;
}
