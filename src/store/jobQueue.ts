import type { AppStore, AppThunk } from './createStore';
import type { RootState } from './rootReducer';
import { selectIsOnline } from './selectors';

const ERROR_PAUSE_MS = 30_000;

export interface JobQueue<Job extends { nextAttemptAt: string | null }> {
  selectJobs(state: RootState): Job[];
  /** Must remove `job` from `selectJobs` or postpone it. */
  runJob(job: Job): AppThunk<Promise<void>>;
}

/**
 * Runs the jobs of `queue` one at a time while the phone is online, earliest
 * deadline first. Deadlines are read from the store, so they survive a restart.
 * Returns a function that stops the queue.
 */
export function startJobQueue<Job extends { nextAttemptAt: string | null }>(
  store: AppStore,
  queue: JobQueue<Job>,
): () => void {
  let isBusy = false;
  let isStopped = false;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function scheduleNextJob(): void {
    if (isBusy || isStopped) {
      return;
    }
    clearTimeout(timer);
    const state = store.getState();
    const job = findEarliestJob(queue.selectJobs(state));
    if (!job || !selectIsOnline(state)) {
      return;
    }
    const delay = getDeadline(job) - Date.now();
    if (delay > 0) {
      timer = setTimeout(scheduleNextJob, delay);
      return;
    }
    isBusy = true;
    store.dispatch(queue.runJob(job)).then(resumeQueue, () => {
      // Storage refused the job's progress. The job is still due, so pause first.
      timer = setTimeout(resumeQueue, ERROR_PAUSE_MS);
    });
  }

  function resumeQueue(): void {
    isBusy = false;
    scheduleNextJob();
  }

  function findEarliestJob(jobs: Job[]): Job | undefined {
    const deadlines = jobs.map(getDeadline);
    return jobs[deadlines.indexOf(Math.min(...deadlines))];
  }

  function getDeadline({ nextAttemptAt }: Job): number {
    return nextAttemptAt ? Date.parse(nextAttemptAt) : 0;
  }

  const unsubscribe = store.subscribe(scheduleNextJob);
  scheduleNextJob();
  return () => {
    isStopped = true;
    clearTimeout(timer);
    unsubscribe();
  };
}
