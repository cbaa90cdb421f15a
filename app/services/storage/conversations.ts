import type { Conversation, TranslatedText, Turn, TurnPlace } from '@/domain/history';
import type { Database } from './database';
import { newEntry, putEntry, selectEntries, selectEntry, TURN_COLUMNS } from './rows';

export type ConversationStart = Omit<Conversation, 'endedAt' | 'turnCount'>;

export interface ConversationRecord extends Conversation {
  turns: Turn[];
}

/** The schema's triggers keep `turnCount` true, and drop a conversation with its last turn. */
export interface ConversationRepository {
  /** The conversation is written with its first turn. Saving an `order` again corrects that turn. */
  saveTurn(conversation: ConversationStart, turn: TranslatedText & TurnPlace): Promise<Turn>;
  end(id: string): Promise<void>;
  /** Ends each conversation that is still open, at the time of its last turn. */
  endAbandoned(): Promise<void>;
  get(id: string): Promise<ConversationRecord | null>;
}

export function createConversationRepository(
  database: Database,
  newId: () => string,
): ConversationRepository {
  return {
    saveTurn: ({ id: conversationId, topLang, bottomLang, startedAt }, { side, order, ...text }) =>
      database.write(async (sql) => {
        await sql.runAsync(
          'INSERT OR IGNORE INTO conversations (id, topLang, bottomLang, startedAt) VALUES (?, ?, ?, ?)',
          [conversationId, topLang, bottomLang, startedAt],
        );
        const fresh = newEntry(newId(), { ...text, sourceType: 'conversation' });
        const earlier = await selectEntry(sql, 'AND conversationId = ? AND turnOrder = ?', [
          conversationId,
          order,
        ]);
        const { id, createdAt, starred, starredAt } = earlier ?? fresh;
        const turn: Turn = { ...fresh, id, createdAt, starred, starredAt, conversationId, side, order };
        await putEntry(sql, turn);
        return turn;
      }),

    end: (id) =>
      database.write(async (sql) => {
        await sql.runAsync('UPDATE conversations SET endedAt = ? WHERE id = ?', [
          new Date().toISOString(),
          id,
        ]);
      }),

    endAbandoned: () =>
      database.write((sql) =>
        sql.execAsync(`
          UPDATE conversations
          SET endedAt = (SELECT max(createdAt) FROM translations WHERE conversationId = conversations.id)
          WHERE endedAt IS NULL`),
      ),

    get: (id) =>
      database.read(async (sql) => {
        const [conversation] = await sql.getAllAsync<Conversation>(
          'SELECT * FROM conversations WHERE id = ?',
          [id],
        );
        if (!conversation) return null;
        const turns = await selectEntries<Turn>(
          sql,
          'AND conversationId = ? ORDER BY turnOrder',
          [id],
          TURN_COLUMNS,
        );
        return { ...conversation, turns };
      }),
  };
}
