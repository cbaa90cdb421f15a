import type { HistoryFilter, TranslatedText, Translation, TranslationDraft } from '@/domain/history';
import { mergeRepeat, repeats } from '@/domain/historyMerge';
import { searchForm } from '@/domain/search';
import type { Connection, SqlValue } from './connection';
import type { Database } from './database';
import { newEntry, NEWEST_FIRST, putEntry, selectEntries, selectEntry } from './rows';

export interface HistoryQuery {
  filter?: HistoryFilter;
  search?: string;
  limit?: number;
  offset?: number;
}

export interface SavedEntry {
  entry: Translation;
  /** True when an earlier entry was updated under the 60 s rule. */
  merged: boolean;
}

export interface HistoryTotals {
  all: number;
  starred: number;
}

export type TextPair = Pick<TranslatedText, 'sourceLang' | 'sourceText' | 'targetText'>;

export interface HistoryRepository {
  /** Applies the 60 s rule. The entry `replacing`, an earlier state of the same text, gives way unless starred. */
  save(draft: TranslationDraft, replacing?: string | null): Promise<SavedEntry>;
  get(id: string): Promise<Translation | null>;
  /** Newest first; under the Starred filter, most recently starred first. */
  list(query: HistoryQuery): Promise<Translation[]>;
  /** Reads all that a search scans into SQLite's cache, so that the first search is as quick as the next. */
  warmSearch(): Promise<unknown>;
  totals(): Promise<HistoryTotals>;
  setStarred(id: string, starred: boolean): Promise<void>;
  isTextStarred(text: TextPair): Promise<boolean>;
  /** Stars the newest entry with these texts, adding one if there is none. */
  starText(draft: TranslationDraft): Promise<void>;
  unstarText(text: TextPair): Promise<void>;
}

const NO_LIMIT = -1;
const SAME_TEXT = 'AND sourceLang = ? AND sourceText = ? AND targetText = ?';
const STARRED = 'AND starredAt IS NOT NULL';

function textValues({ sourceLang, sourceText, targetText }: TextPair): SqlValue[] {
  return [sourceLang, sourceText, targetText];
}

function listClauses({
  filter = 'all',
  search = '',
  limit = NO_LIMIT,
  offset = 0,
}: HistoryQuery): [string, SqlValue[]] {
  const clauses: string[] = [];
  const values: SqlValue[] = [];
  const sought = searchForm(search);
  if (sought) {
    clauses.push('AND instr(folded, ?) > 0');
    values.push(sought);
  }
  if (filter !== 'all' && filter !== 'starred') {
    clauses.push('AND sourceType = ?');
    values.push(filter);
  }
  clauses.push(filter === 'starred' ? `${STARRED} ORDER BY starredAt DESC, sequence DESC` : NEWEST_FIRST);
  return [`${clauses.join(' ')} LIMIT ? OFFSET ?`, [...values, limit, offset]];
}

async function markStar(sql: Connection, id: string, starred: boolean): Promise<void> {
  const starredAt = starred ? new Date().toISOString() : null;
  await sql.runAsync('UPDATE translations SET starredAt = ? WHERE id = ?', [starredAt, id]);
}

export function createHistoryRepository(database: Database, newId: () => string): HistoryRepository {
  return {
    save: (draft, replacing = null) =>
      database.write(async (sql) => {
        const replaced = await selectEntry(sql, 'AND id = ? AND starredAt IS NULL', [replacing]);
        const newest = await selectEntry(sql, `AND id IS NOT ? ${NEWEST_FIRST}`, [replaced?.id ?? null]);
        const merged = newest !== null && repeats(draft, newest, new Date());
        if (merged && replaced) await sql.runAsync('DELETE FROM translations WHERE id = ?', [replaced.id]);
        const entry = merged ? mergeRepeat(draft, newest) : newEntry(replaced?.id ?? newId(), draft);
        await putEntry(sql, entry);
        return { entry, merged };
      }),

    get: (id) => database.read((sql) => selectEntry(sql, 'AND id = ?', [id])),

    list: (query) => database.read((sql) => selectEntries(sql, ...listClauses(query))),

    // Folded text has no capital letter, so this scan runs to the end.
    warmSearch: () => database.read((sql) => selectEntry(sql, `AND instr(folded, 'X') ${NEWEST_FIRST}`, [])),

    totals: () =>
      database.read(async (sql) => {
        const [totals] = await sql.getAllAsync<HistoryTotals>(
          'SELECT count(*) AS "all", count(starredAt) AS starred FROM translations WHERE hidden = 0',
          [],
        );
        return totals;
      }),

    setStarred: (id, starred) => database.write((sql) => markStar(sql, id, starred)),

    isTextStarred: (text) =>
      database.read(
        async (sql) => (await selectEntry(sql, `${STARRED} ${SAME_TEXT}`, textValues(text))) !== null,
      ),

    starText: (draft) =>
      database.write(async (sql) => {
        const found = await selectEntry(sql, `${SAME_TEXT} ${NEWEST_FIRST}`, textValues(draft));
        const entry = found ?? newEntry(newId(), draft);
        if (!found) await putEntry(sql, entry);
        await markStar(sql, entry.id, true);
      }),

    unstarText: (text) =>
      database.write(async (sql) => {
        await sql.runAsync(
          `UPDATE translations SET starredAt = NULL WHERE hidden = 0 ${STARRED} ${SAME_TEXT}`,
          textValues(text),
        );
      }),
  };
}
