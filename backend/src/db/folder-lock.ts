import lockfile from 'proper-lockfile';

export const lockFolder = (dir: string): Promise<() => Promise<void>> =>
  lockfile.lock(dir, { stale: 10_000, retries: { retries: 12, factor: 1 } });
