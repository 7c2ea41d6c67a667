/** Shorter than the quiz's 1200 ms feedback, and longer than a sound or a gap between words. */
const SUSPENDED_DELAY_MS = 1000;
const QUIET_DURATION_MS = 70;
const IDLE_TIMEOUT_MS = 20_000;

/**
 * Suspends long timers, which holds a feedback, a toast or a prolonged sound on screen. Returns a
 * function that resolves once no short timer is pending and the document has stopped changing.
 */
export function installIdleTracker(): () => Promise<void> {
  const nativeSetTimeout = window.setTimeout.bind(window);
  const nativeClearTimeout = window.clearTimeout.bind(window);
  const pendingTimerIds = new Set<number>();
  let lastActivityMs = 0;
  const recordActivity = (): void => {
    lastActivityMs = performance.now();
  };

  Object.assign(window, {
    setTimeout(callback: (...values: unknown[]) => void, delayMs = 0, ...values: unknown[]) {
      if (delayMs >= SUSPENDED_DELAY_MS) return nativeSetTimeout(() => undefined);
      const timerId = nativeSetTimeout(() => {
        pendingTimerIds.delete(timerId);
        callback(...values);
        recordActivity();
      }, delayMs);
      pendingTimerIds.add(timerId);
      return timerId;
    },
    clearTimeout(timerId: number) {
      pendingTimerIds.delete(timerId);
      nativeClearTimeout(timerId);
    },
  });
  new MutationObserver(recordActivity).observe(document, {
    subtree: true,
    childList: true,
    attributes: true,
    characterData: true,
  });

  const isIdle = (): boolean =>
    pendingTimerIds.size === 0 &&
    performance.now() - lastActivityMs > QUIET_DURATION_MS &&
    document.fonts.status === 'loaded' &&
    !document.getAnimations().some(isFiniteAndRunning);

  return async () => {
    const deadlineMs = performance.now() + IDLE_TIMEOUT_MS;
    recordActivity();
    // Two frames in a row, because React renders and measures between frames.
    for (let idleFrameCount = 0; idleFrameCount < 2;) {
      await new Promise(requestAnimationFrame);
      idleFrameCount = isIdle() ? idleFrameCount + 1 : 0;
      if (performance.now() > deadlineMs) {
        throw new Error(`Page did not become idle: timeoutMs=${IDLE_TIMEOUT_MS}`);
      }
    }
  };
}

function isFiniteAndRunning(animation: Animation): boolean {
  return animation.playState === 'running' && animation.effect?.getTiming().iterations !== Infinity;
}
