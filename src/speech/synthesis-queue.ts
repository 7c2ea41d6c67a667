import PQueue from 'p-queue';

import { throwIfAborted } from './cancellation';

export interface SynthesisJob {
  /** "foreground": the learner is waiting. "background": the clip may be needed later. */
  readonly priority: 'foreground' | 'background';
  readonly signal: AbortSignal;
}

/** Runs one task at a time, because concurrent requests lose files on both platforms. */
export class SynthesisQueue {
  // Without throwOnTimeout, p-queue resolves a task that rejects with p-timeout's TimeoutError.
  private readonly queue = new PQueue({ concurrency: 1, throwOnTimeout: true });
  private runningBackgroundTask: { key: string; controller: AbortController } | null = null;

  /** A foreground task interrupts a background task with another key, which runs again later. */
  async runTask(
    key: string,
    job: SynthesisJob,
    task: (signal: AbortSignal) => Promise<void>,
  ): Promise<void> {
    if (job.priority === 'foreground') {
      if (this.runningBackgroundTask?.key !== key) this.runningBackgroundTask?.controller.abort();
      await this.queue.add(() => task(job.signal), { priority: 1 });
      return;
    }

    const controller = new AbortController();
    try {
      await this.queue.add(async () => {
        this.runningBackgroundTask = { key, controller };
        await task(AbortSignal.any([job.signal, controller.signal])).finally(() => {
          this.runningBackgroundTask = null;
        });
      });
    } catch (error) {
      throwIfAborted(job.signal);
      if (!controller.signal.aborted) throw error;
      await this.runTask(key, job, task);
    }
  }
}
