/** Server time, estimated from the phone's clock, so that a wrong phone clock breaks no rule. */
export interface Clock {
  getNowMs(): number;
  /** Server time minus phone time. */
  getServerOffsetMs(): number;
  setServerOffsetMs(offsetMs: number): void;
  /** Lets touches and renders run between the steps of a long computation. */
  waitForNextTask(): Promise<void>;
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
    waitForNextTask: () => new Promise(resolve => setTimeout(resolve, 0)),
  };
}
