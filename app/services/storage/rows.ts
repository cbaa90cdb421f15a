import type { TranslatedText, Translation, TurnPlace } from '@/domain/history';
import { searchForm } from '@/domain/search';
import type { Connection, SqlValue } from './connection';

const ENTRY_COLUMNS = `id, createdAt, starredAt, sourceType, sourceLang, targetLang, conversationId, imagePath,
  sourceText, targetText, warnings`;

export const TURN_COLUMNS = `${ENTRY_COLUMNS}, side, turnOrder AS "order"`;

export const NEWEST_FIRST = 'ORDER BY createdAt DESC, sequence DESC';

/** Reads entries that are not hidden. `rest` continues the WHERE clause, with users' text only in `values`. */
export async function selectEntries<Entry extends Translation = Translation>(
  sql: Connection,
  rest: string,
  values: SqlValue[],
  columns: string = ENTRY_COLUMNS,
): Promise<Entry[]> {
  const rows = await sql.getAllAsync<Entry & { warnings: string }>(
    `SELECT ${columns} FROM translations WHERE hidden = 0 ${rest}`,
    values,
  );
  return rows.map((row) => ({ ...row, starred: row.starredAt !== null, warnings: JSON.parse(row.warnings) }));
}

export async function selectEntry(
  sql: Connection,
  rest: string,
  values: SqlValue[],
): Promise<Translation | null> {
  return (await selectEntries(sql, `${rest} LIMIT 1`, values)).at(0) ?? null;
}

type Origin = Pick<Translation, 'sourceType'> & Partial<Pick<Translation, 'conversationId' | 'imagePath'>>;

export function newEntry(id: string, draft: TranslatedText & Origin): Translation {
  const { sourceLang, targetLang, sourceText, targetText, warnings, sourceType } = draft;
  return {
    id,
    sourceLang,
    targetLang,
    sourceText,
    targetText,
    warnings,
    sourceType,
    conversationId: draft.conversationId ?? null,
    imagePath: draft.imagePath ?? null,
    createdAt: new Date().toISOString(),
    starred: false,
    starredAt: null,
  };
}

/** Adds the entry, or rewrites the one with its id. */
export async function putEntry(sql: Connection, entry: Translation & Partial<TurnPlace>): Promise<void> {
  const row: Record<string, SqlValue> = {
    id: entry.id,
    createdAt: entry.createdAt,
    starredAt: entry.starredAt,
    sourceType: entry.sourceType,
    sourceLang: entry.sourceLang,
    targetLang: entry.targetLang,
    conversationId: entry.conversationId,
    side: entry.side ?? null,
    turnOrder: entry.order ?? null,
    imagePath: entry.imagePath,
    // No search holds a line break, so none matches across the two texts.
    folded: `${searchForm(entry.sourceText)}\n${searchForm(entry.targetText)}`,
    sourceText: entry.sourceText,
    targetText: entry.targetText,
    warnings: JSON.stringify(entry.warnings),
  };
  const columns = Object.keys(row);
  await sql.runAsync(
    `INSERT INTO translations (${columns.join()}) VALUES (${columns.map(() => '?').join()})
     ON CONFLICT (id) DO UPDATE SET ${columns.map((column) => `${column} = excluded.${column}`).join()}`,
    Object.values(row),
  );
}
