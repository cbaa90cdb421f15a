import { fold, type Language, otherLanguage, type Warning } from '@lorito/contract';
import type { Page } from '@playwright/test';
import { emptyDatabase, openSqlite, storeDatabase, storedThumbnails } from './storage';

export interface SeedEntry {
  sourceText: string;
  targetText: string;
  /** `entry-0`, `entry-1` and so on, unless given. */
  id?: string;
  sourceLang?: Language;
  sourceType?: 'text' | 'voice' | 'camera' | 'conversation';
  /** Unless given, each entry is a millisecond older than the one before it. */
  createdAt?: Date;
  starred?: boolean;
  /** Makes the entry a turn of that conversation, with Spanish on top. */
  conversationId?: string;
  /** A JPEG's data URL. */
  thumbnail?: string;
  warnings?: Warning[];
}

const searchForm = (text: string) => fold(text).replaceAll('’', "'").replace(/\s+/g, ' ');

function rowOf(entry: SeedEntry, index: number, now: number) {
  const { id = `entry-${index}`, sourceLang = 'en', sourceText, targetText, conversationId = null } = entry;
  const time = entry.createdAt ?? new Date(now - index);
  return {
    id,
    createdAt: time.toISOString(),
    starredAt: entry.starred ? time.toISOString() : null,
    sourceType: entry.sourceType ?? (conversationId ? 'conversation' : 'text'),
    sourceLang,
    targetLang: otherLanguage(sourceLang),
    conversationId,
    side: conversationId && (sourceLang === 'es' ? 'top' : 'bottom'),
    turnOrder: conversationId && time.getTime(),
    imagePath: entry.thumbnail ? `thumbnails/${id}.jpg` : null,
    folded: `${searchForm(sourceText)}\n${searchForm(targetText)}`,
    sourceText,
    targetText,
    warnings: JSON.stringify(entry.warnings ?? []),
  };
}

/** Stores a history as if earlier visits had made it. Call it before the app's first opening. */
export async function seedHistory(page: Page, entries: SeedEntry[]): Promise<void> {
  const database = await openSqlite(await emptyDatabase(page));
  const thumbnails: Record<string, string> = {};
  const now = Date.now();
  database.run('BEGIN');
  for (const [index, entry] of [...entries.entries()].reverse()) {
    const row = rowOf(entry, index, now);
    const columns = Object.keys(row);
    if (row.imagePath) thumbnails[row.imagePath] = entry.thumbnail!;
    if (row.conversationId) {
      database.run(
        `INSERT INTO conversations (id, topLang, bottomLang, startedAt, endedAt) VALUES (?1, 'es', 'en', ?2, ?2)
         ON CONFLICT DO UPDATE SET endedAt = ?2`,
        [row.conversationId, row.createdAt],
      );
    }
    database.run(
      `INSERT INTO translations (${columns}) VALUES (${columns.map(() => '?')})`,
      Object.values(row),
    );
  }
  database.run('COMMIT');
  await storeDatabase(page, database.export());
  await storedThumbnails(page, thumbnails);
}
