import { createSerialQueue, type SerialQueue } from '@/lib/serialQueue';

import type { Services } from '../services';

const queues = new WeakMap<Services, SerialQueue>();

/** Runs account tasks one at a time, so that a backup in flight cannot undo a sign-out or a wipe. */
export function enqueueAccountTask<Result>(
  services: Services,
  task: () => Promise<Result>,
): Promise<Result> {
  const enqueue = queues.get(services) ?? createSerialQueue();
  queues.set(services, enqueue);
  return enqueue(task);
}
