import pTimeout from 'p-timeout';

/** React Native's AbortSignal has no throwIfAborted. */
export function throwIfAborted(signal: AbortSignal): void {
  if (signal.aborted) throw new Error('The operation was cancelled: signal.aborted=true');
}

interface DeviceCall<Result> {
  readonly name: string;
  /** The call's arguments, for the timeout message. */
  readonly details: string;
  readonly timeoutMs: number;
  readonly signal: AbortSignal;
  readonly run: (signal: AbortSignal) => Promise<Result>;
}

/**
 * Runs a device call whose callback may never come. Rejects on timeout or cancellation without
 * waiting for the device, and aborts the signal that run received.
 */
export async function callDevice<Result>(call: DeviceCall<Result>): Promise<Result> {
  const { name, details, timeoutMs, signal, run } = call;
  throwIfAborted(signal);
  const controller = new AbortController();
  try {
    return await pTimeout(run(AbortSignal.any([signal, controller.signal])), {
      milliseconds: timeoutMs,
      message: `${name} timed out after ${timeoutMs} ms: ${details}`,
      signal,
    });
  } catch (error) {
    controller.abort();
    throw error;
  }
}
