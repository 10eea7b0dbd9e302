import { EMPTY_DRAFT, type Draft } from '../../domain/draft';
import type { Connection } from '../Database';
import { drafts, SINGLETON_ID } from '../schema';

export async function getDraft(connection: Connection): Promise<Draft> {
  const [row] = await connection.select().from(drafts);
  return row?.content ?? EMPTY_DRAFT;
}

export async function putDraft(connection: Connection, content: Draft): Promise<void> {
  await connection
    .insert(drafts)
    .values({ id: SINGLETON_ID, content })
    .onConflictDoUpdate({ target: drafts.id, set: { content } });
}
