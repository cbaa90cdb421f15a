import { StorageFailure } from '@/domain/failures';
import { type Connection, inTransaction } from './connection';

const VERSION_1 = `
  CREATE TABLE conversations (
    id TEXT PRIMARY KEY NOT NULL,
    topLang TEXT NOT NULL,
    bottomLang TEXT NOT NULL,
    startedAt TEXT NOT NULL,
    endedAt TEXT,
    turnCount INTEGER NOT NULL DEFAULT 0
  );

  -- The long texts come last, so that a filter or a search reads no further than it must.
  CREATE TABLE translations (
    sequence INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    createdAt TEXT NOT NULL,
    starredAt TEXT,
    hidden INTEGER NOT NULL DEFAULT 0, -- deleted, but Undo can still bring it back
    sourceType TEXT NOT NULL,
    sourceLang TEXT NOT NULL,
    targetLang TEXT NOT NULL CHECK (targetLang <> sourceLang),
    conversationId TEXT REFERENCES conversations (id),
    side TEXT,
    turnOrder INTEGER,
    imagePath TEXT,
    folded TEXT NOT NULL, -- both texts without case or accents, for search
    sourceText TEXT NOT NULL,
    targetText TEXT NOT NULL,
    warnings TEXT NOT NULL DEFAULT '[]'
  );

  -- This one holds the folded text too, so that a search reads only the rows that match.
  CREATE INDEX translationsByTime ON translations (createdAt, sequence, folded) WHERE hidden = 0;
  CREATE INDEX translationsByType ON translations (sourceType, createdAt) WHERE hidden = 0;
  CREATE INDEX translationsByStar ON translations (starredAt) WHERE hidden = 0 AND starredAt IS NOT NULL;
  CREATE INDEX translationsHidden ON translations (hidden) WHERE hidden = 1;
  CREATE INDEX turnsInOrder ON translations (conversationId, turnOrder) WHERE conversationId IS NOT NULL;

  CREATE TRIGGER turnAdded AFTER INSERT ON translations WHEN NEW.conversationId IS NOT NULL BEGIN
    UPDATE conversations SET turnCount = turnCount + 1 - NEW.hidden WHERE id = NEW.conversationId;
  END;

  CREATE TRIGGER turnHidden AFTER UPDATE OF hidden ON translations WHEN NEW.conversationId IS NOT NULL BEGIN
    UPDATE conversations SET turnCount = turnCount + OLD.hidden - NEW.hidden WHERE id = NEW.conversationId;
  END;

  CREATE TRIGGER turnDeleted AFTER DELETE ON translations WHEN OLD.conversationId IS NOT NULL BEGIN
    UPDATE conversations SET turnCount = turnCount - 1 + OLD.hidden WHERE id = OLD.conversationId;
    DELETE FROM conversations WHERE id = OLD.conversationId
      AND NOT EXISTS (SELECT 1 FROM translations WHERE conversationId = OLD.conversationId);
  END;
`;

/** Step n takes the schema from version n to n + 1. Append only: a released step never changes. */
export const MIGRATIONS: readonly string[] = [VERSION_1];

export async function migrate(sql: Connection, steps: readonly string[]): Promise<void> {
  const [{ user_version: found }] = await sql.getAllAsync<{ user_version: number }>(
    'PRAGMA user_version',
    [],
  );
  if (found > steps.length) throw new StorageFailure('newer');
  for (let version = found; version < steps.length; version++) {
    await inTransaction(sql, () => sql.execAsync(`${steps[version]}; PRAGMA user_version = ${version + 1}`));
  }
}
