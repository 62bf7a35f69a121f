import {act} from '@testing-library/react-native';

/** More than any incremental render needs. An animation can request frames for ever. */
const MAX_FRAME_COUNT = 40;
const callbacksById = new Map();
let lastFrameId = 0;

/** Frames run only on request and take no time, so that rendering does not move a test's clock. */
export function installFakeFrames() {
  callbacksById.clear();
  global.requestAnimationFrame = callback => {
    lastFrameId += 1;
    callbacksById.set(lastFrameId, callback);
    return lastFrameId;
  };
  global.cancelAnimationFrame = frameId => callbacksById.delete(frameId);
}

export async function renderNextFrame() {
  const callbacks = [...callbacksById.values()];
  callbacksById.clear();
  await act(async () =>
    callbacks.forEach(callback => callback(performance.now())),
  );
}

export async function renderPendingFrames() {
  for (
    let count = 0;
    count < MAX_FRAME_COUNT && callbacksById.size > 0;
    count += 1
  ) {
    await renderNextFrame();
  }
}
