/** Server time, estimated from the phone's clock, so that a wrong phone clock breaks no rule. */
export interface Clock {
  getNowMs(): number;
  /** Server time minus phone time. */
  getServerOffsetMs(): number;
  setServerOffsetMs(offsetMs: number): void;
}

export function createClock(
  getPhoneTimeMs: () => number = () => Date.now(),
): Clock {
  let serverOffsetMs = 0;
  return {
    getNowMs: () => getPhoneTimeMs() + serverOffsetMs,
    getServerOffsetMs: () => serverOffsetMs,
    setServerOffsetMs: offsetMs => {
      serverOffsetMs = offsetMs;
    },
  };
}
