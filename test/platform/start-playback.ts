export function flushPromises() {
  return new Promise((resolve) => setImmediate(resolve));
}

/** Calls play with fresh PlaybackOptions, and waits until the adapter has started its sound. */
export async function startPlayback(play) {
  const controller = new AbortController();
  const onStart = jest.fn();
  const end = play({ signal: controller.signal, onStart });
  // A test attaches its own handler later.
  end.catch(() => undefined);
  await flushPromises();
  return { end, onStart, abort: () => controller.abort() };
}
