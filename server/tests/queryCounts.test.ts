import { range } from 'es-toolkit';
import pg from 'pg';
import { expect, it, vi } from 'vitest';
import {
  createTestEvent,
  createTestMember,
  createTestSession,
  createTestStaff,
  uploadTestImage,
} from './support/factories.ts';
import { connectMembers, createTestChallenge } from './support/networking.ts';
import { fillPath, operations } from './support/openApi.ts';
import { createTestComment, createTestPage } from './support/posts.ts';

const querySpy = vi.spyOn(pg.Client.prototype, 'query');

async function postAs(user, path, body?) {
  const response = await user.api.post(path).send(body);
  if (!response.ok) throw new Error(`POST ${path} answered ${response.status}: ${response.text}`);
  return response.body;
}

/** An event in which every list that `viewer` or staff can read has at least `rowCount` rows. */
async function createEventWithRows(rowCount) {
  const [event, staff] = [await createTestEvent(), await createTestStaff()];
  const [viewer, session, page] = [
    await createTestMember(event),
    await createTestSession(event),
    await createTestPage(event),
  ];
  const postToEvent = (name, body) => postAs(staff, `/events/${event.id}/${name}`, body);
  const surveyInput = { title: 'Survey', questions: [{ id: 'q', type: 'rating', prompt: 'Rate' }] };
  const survey = await postToEvent('surveys', surveyInput);
  const ids = {
    eventId: event.id,
    sessionId: session.id,
    pageId: page.id,
    surveyId: survey.id,
    registrationId: viewer.registration.id,
  };

  for (const index of range(rowCount)) {
    const member = await createTestMember(event);
    const speaker = await postToEvent('speakers', { name: `Speaker ${index}` });
    await viewer.api.put(
      `/agenda-items/${(await createTestSession(event, { speakerIds: [speaker.id] })).id}`,
    );
    await createTestChallenge(event, { kind: 'meet_brothers', targetCount: 1 });
    ids.challengeId = (await createTestChallenge(event)).id;
    await connectMembers(member, viewer);
    await viewer.api.put(`/blocks/${(await createTestMember(event)).id}`);
    await createTestPage(event);
    await postAs(viewer, `/comments/${(await createTestComment(member, page)).id}/reports`, {
      reason: 'spam',
    });
    await postAs(member, `/sessions/${session.id}/questions`, { body: 'Why?' });
    const poll = await postAs(staff, `/sessions/${session.id}/polls`, {
      question: 'Yes?',
      options: ['Yes', 'No'],
      status: 'closed',
    });
    await postToEvent('surveys', surveyInput);
    await postAs(member, `/surveys/${survey.id}/responses`, {
      answers: [{ questionId: 'q', value: 4 }],
    });
    await postToEvent('sponsors', { name: 'Sponsor', tier: 'gold' });
    await postToEvent('documents', {
      title: 'Document',
      fileUrl: await uploadTestImage(staff, 'document'),
    });
    await postToEvent('announcements', { title: 'News', body: 'Text', targetType: 'all' });
    const drawing = await postToEvent('drawings', { prize: 'Mug' });
    await postAs(staff, `/drawings/${drawing.id}/winner`);
    Object.assign(ids, { userId: member.id, drawingId: drawing.id, pollId: poll.id });
  }
  return { ids, viewer, staff };
}

async function countQueries({ path, access }, { ids, viewer, staff }) {
  querySpy.mockClear();
  await (access === 'staff' ? staff : viewer).api
    .get(fillPath(path, ids))
    .query({ targetType: 'all' })
    .expect(200);
  // The socket adapter's heartbeats and cleanup run on timers of their own.
  return querySpy.mock.calls.filter(([query]) => !/pg_notify|socket_io/.test(query.text ?? query))
    .length;
}

const smallEvent = await createEventWithRows(2);
const largeEvent = await createEventWithRows(8);
const readOperations = operations.filter(
  ({ method, access, path }) =>
    method === 'get' && access !== 'public' && !path.startsWith('/media'),
);

it.each(readOperations)('$name runs no more queries for more rows', async (operation) => {
  expect(await countQueries(operation, largeEvent)).toBe(await countQueries(operation, smallEvent));
});
