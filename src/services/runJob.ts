import type { Job } from '@/domain/job';

const WORK_PER_FRAME_MS = 12;

/** Runs a job to its end, pausing often enough for the screen to paint. */
export async function runJob<Result>(job: Job<Result>): Promise<Result> {
  let pauseAt = Date.now() + WORK_PER_FRAME_MS;
  for (let step = job.next(); ; step = job.next()) {
    if (step.done) return step.value;
    if (Date.now() < pauseAt) continue;
    await new Promise((resume) => setTimeout(resume, 0));
    pauseAt = Date.now() + WORK_PER_FRAME_MS;
  }
}
