import type { DiagnosticName } from '@lorito/contract';
import { create } from 'zustand';
import { addCounts, type Counts, parseCounts } from '@/domain/diagnostics';
import { services } from '@/services';
import { useDevice } from './device';
import { useSettings } from './settings';
import { incidents } from './signals';

const STORAGE_KEY = 'lorito.diagnostics';
/** Counts gather for this long, so that a report's arrival does not tell when each failure happened. */
const GATHER_MS = 60_000;

interface DiagnosticsState {
  unsent: Counts;
  /** Set from when a report is planned until it has been answered. */
  timer?: ReturnType<typeof setTimeout>;
}

const useDiagnostics = create<DiagnosticsState>(() => ({ unsent: {} }));

/** Counts are stored so that they outlive a crash. Losing some is no reason to trouble the user. */
async function keep(unsent: Counts, sendAfterMs = GATHER_MS): Promise<void> {
  const { preferences } = services();
  const any = useSettings.getState().diagnostics && Object.keys(unsent).length > 0;
  if (!any) return forgetDiagnostics().catch(() => undefined);
  useDiagnostics.setState(({ timer }) => ({ unsent, timer: timer ?? setTimeout(report, sendAfterMs) }));
  await preferences.setItem(STORAGE_KEY, JSON.stringify(unsent)).catch(() => undefined);
}

async function report(): Promise<void> {
  const { unsent, timer } = useDiagnostics.getState();
  const sent = useDevice.getState().online && (await services().diagnostics.send(unsent));
  const forgottenMeanwhile = useDiagnostics.getState().timer !== timer;
  if (forgottenMeanwhile) return;
  useDiagnostics.setState({ timer: undefined });
  await keep(addCounts(useDiagnostics.getState().unsent, sent ? unsent : {}, -1));
}

async function count(name: DiagnosticName): Promise<void> {
  if (useSettings.getState().diagnostics)
    await keep(addCounts(useDiagnostics.getState().unsent, { [name]: 1 }));
}

export function forgetDiagnostics(): Promise<void> {
  clearTimeout(useDiagnostics.getState().timer);
  useDiagnostics.setState({ unsent: {}, timer: undefined });
  return services().preferences.removeItem(STORAGE_KEY);
}

/** Starts counting crashes, and sends what the last run left. */
export async function startDiagnostics(): Promise<void> {
  const { preferences, onCrash } = services();
  onCrash(() => count('crash'));
  const left = await preferences
    .getItem(STORAGE_KEY)
    .then(parseCounts)
    .catch(() => ({}));
  await keep(addCounts(useDiagnostics.getState().unsent, left), 0);
}

incidents.listen(count);
useSettings.subscribe((settings, before) => {
  if (before.diagnostics && !settings.diagnostics) void keep({});
});
