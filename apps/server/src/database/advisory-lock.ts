import pg from 'pg';

export const CONNECT_TIMEOUT_MS = 5000;

interface AdvisoryLockOptions {
  databaseUrl: string;
  lockName: string;
  /** Ends the wait for the lock, or aborts the task. */
  signal?: AbortSignal;
}

export interface AdvisoryLock {
  /** Also aborts when the lock's connection is lost, because another process can then take the lock. */
  signal: AbortSignal;
  /** Releases the lock and takes it again, after the processes that were waiting for it. */
  yieldLock: () => Promise<void>;
}

/**
 * Waits for a PostgreSQL advisory lock and holds it during `task`. The lock has a connection of its
 * own, outside the pool and its query timeout. PostgreSQL releases the lock if the process dies.
 */
export async function runWithAdvisoryLock<Result>(
  { databaseUrl, lockName, signal = new AbortController().signal }: AdvisoryLockOptions,
  task: (lock: AdvisoryLock) => Promise<Result>,
): Promise<Result> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: 30_000,
  });
  const connectionLoss = new AbortController();
  client.on('error', (error) => connectionLoss.abort(error));

  await client.connect();
  try {
    // With the default keepalive, a host that loses power would keep its lock for two hours.
    await client.query('SET tcp_keepalives_idle = 30; SET tcp_keepalives_interval = 5');
    await acquireLock(client, lockName, signal);
    return await task({
      signal: AbortSignal.any([signal, connectionLoss.signal]),
      yieldLock: async () => {
        await client.query('SELECT pg_advisory_unlock_all()');
        await acquireLock(client, lockName, signal);
      },
    });
  } finally {
    await client.end();
  }
}

async function acquireLock(client: pg.Client, name: string, signal: AbortSignal): Promise<void> {
  signal.throwIfAborted();
  const cancelWait = (): void => void client.end();
  signal.addEventListener('abort', cancelWait);
  try {
    await client.query('SELECT pg_advisory_lock(hashtextextended($1, 0))', [name]);
  } finally {
    signal.removeEventListener('abort', cancelWait);
  }
}
