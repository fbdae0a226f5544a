/** Half of a frame at 60 Hz. */
const TIME_SLICE_MS = 8;

/** Returns a function that yields to the event loop once the current time slice has elapsed. */
export function createTimeSlicer(): () => Promise<void> {
  let sliceStartMs = Date.now();
  return async () => {
    if (Date.now() - sliceStartMs < TIME_SLICE_MS) return;
    await new Promise((resolve) => setTimeout(resolve, 0));
    sliceStartMs = Date.now();
  };
}
