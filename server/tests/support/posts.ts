import { contentPages } from '../../src/db/schema/pages.ts';
import { database } from './testServer.ts';

export async function createTestPage(event, overrides = {}) {
  const [page] = await database
    .insert(contentPages)
    .values({ eventId: event.id, kind: 'page', title: 'Welcome', ...overrides })
    .returning();
  return page;
}

export async function createTestComment(author, page, body = 'Looking forward to it') {
  return (await author.api.post(`/pages/${page.id}/comments`).send({ body }).expect(201)).body;
}
