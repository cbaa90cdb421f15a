import { localDay } from './dates';
import type { HistoryFilter, Translation } from './history';

export const HISTORY_FILTERS: readonly HistoryFilter[] = [
  'all',
  'starred',
  'text',
  'voice',
  'camera',
  'conversation',
];

export interface HistoryView {
  filter: HistoryFilter;
  search: string;
}

/** `first` and `last` say where the row stands in its card. */
export interface EntryItem {
  kind: 'entry';
  key: string;
  entry: Translation;
  first: boolean;
  last: boolean;
}

export type HistoryItem = EntryItem | { kind: 'day'; key: string; date: Date };

/** One card a day, under its heading. Starred entries, which are in the order of starring, share one card. */
export function listItems(entries: Translation[], filter: HistoryFilter): HistoryItem[] {
  const byDay = filter !== 'starred';
  const cards = entries.map(({ createdAt }) => (byDay ? localDay(new Date(createdAt)) : 0));
  return entries.flatMap((entry, index): HistoryItem[] => {
    const card = cards[index];
    const first = card !== cards[index - 1];
    const row: EntryItem = { kind: 'entry', key: entry.id, entry, first, last: card !== cards[index + 1] };
    return byDay && first
      ? [{ kind: 'day', key: `day ${card}`, date: new Date(entry.createdAt) }, row]
      : [row];
  });
}
