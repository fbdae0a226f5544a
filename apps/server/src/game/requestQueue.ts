import PQueue from 'p-queue';

const MAX_WAITING_COUNT_PER_PRIORITY = 2_000;
const URGENT_CONCURRENCY = 32;

/** A request still waiting after `maxWaitMs` is dropped unsent, since its caller has timed out. */
const PRIORITIES = {
  /** What all users share. Its readers keep one request per route in flight, so none waits. */
  shared: { rank: 4, maxWaitMs: 2_000 },
  /** Lineup saves and token refreshes. */
  urgent: { rank: 3, maxWaitMs: 2_000 },
  /** A single read that a user waits for. */
  interactive: { rank: 2, maxWaitMs: 9_000 },
  /** One of many reads for one user. */
  bulk: { rank: 1, maxWaitMs: 60_000 },
  prefetch: { rank: 0, maxWaitMs: 300_000 },
};

export type Priority = keyof typeof PRIORITIES;

interface QueueLimits {
  concurrency: number;
  requestsPerSecond: number;
}

export interface QueueOptions {
  priority: Priority;
  /** Names the request for `raisePriority`. Unique among waiting requests. */
  requestId?: string;
}

type Task<Result> = (controller: AbortController) => Promise<Result>;

export interface RequestQueue {
  add: <Result>(task: Task<Result>, options: QueueOptions) => Promise<Result>;
  /** Does nothing unless the request is waiting at a lower priority. */
  raisePriority: (requestId: string, priority: Priority) => void;
  /** Aborts waiting and running requests, and rejects later ones. */
  close: () => void;
}

export function createRequestQueue({ concurrency, requestsPerSecond }: QueueLimits): RequestQueue {
  // Priority alone would leave these requests waiting while slower ones hold every slot.
  const dedicatedQueues: Partial<Record<Priority, PQueue>> = {
    shared: new PQueue(),
    urgent: new PQueue({ concurrency: URGENT_CONCURRENCY }),
  };
  const readQueue = new PQueue({ concurrency, intervalCap: requestsPerSecond, interval: 1_000 });
  const waitingRanks = new Map<string | undefined, number>();
  const controllers = new Set<AbortController>();
  let isClosed = false;

  async function add<Result>(task: Task<Result>, options: QueueOptions): Promise<Result> {
    const { priority, requestId } = options;
    const { rank, maxWaitMs } = PRIORITIES[priority];
    const queue = dedicatedQueues[priority] ?? readQueue;
    if (isClosed) throw new Error('request queue closed');
    if (queue.sizeBy({ priority: rank }) >= MAX_WAITING_COUNT_PER_PRIORITY) {
      throw new Error(`${MAX_WAITING_COUNT_PER_PRIORITY} ${priority} requests already queued`);
    }

    const controller = new AbortController();
    const waitTimer = setTimeout(
      () => controller.abort(new Error(`queued for over ${maxWaitMs} ms`)),
      maxWaitMs,
    );
    const endWait = (): void => {
      clearTimeout(waitTimer);
      waitingRanks.delete(requestId);
    };
    controller.signal.addEventListener('abort', endWait);
    controllers.add(controller);
    waitingRanks.set(requestId, rank);
    const runTask = (): Promise<Result> => {
      endWait();
      return task(controller);
    };
    return queue
      .add(runTask, { id: requestId, priority: rank, signal: controller.signal })
      .finally(() => controllers.delete(controller));
  }

  function raisePriority(requestId: string, priority: Priority): void {
    const { rank } = PRIORITIES[priority];
    if (rank <= (waitingRanks.get(requestId) ?? Infinity)) return;
    waitingRanks.set(requestId, rank);
    readQueue.setPriority(requestId, rank);
  }

  function close(): void {
    isClosed = true;
    readQueue.pause();
    for (const controller of controllers) controller.abort(new Error('request queue closed'));
  }

  return { add, raisePriority, close };
}
