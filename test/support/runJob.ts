import type { BackgroundJob } from '../../src/services/background/BackgroundJob';

/** Runs `job` once, without its triggers. */
export function runJob(job: BackgroundJob): Promise<void> {
  return job.run(new AbortController().signal);
}
