import { existsSync, readFileSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';

/** A quota and its period, in microseconds: one file under cgroup v2, and two under v1. */
const QUOTA_FILES = ['cpu.max', 'cpu/cpu.cfs_quota_us', 'cpu/cpu.cfs_period_us'];

/** Node 20 counts the machine's cores even in a container that may use only a share of them. */
export function availableCores(cgroupFolder = '/sys/fs/cgroup'): number {
  const [quota, period] = QUOTA_FILES.map((name) => join(cgroupFolder, name))
    .filter((file) => existsSync(file))
    .flatMap((file) => readFileSync(file, 'utf8').split(' '))
    .map(Number);
  const share = quota > 0 ? Math.max(1, Math.round(quota / period)) : Infinity;
  return Math.min(availableParallelism(), share);
}
