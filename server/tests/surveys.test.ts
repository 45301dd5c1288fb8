import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, it } from 'vitest';
import { users } from '../src/db/schema/users.ts';
import { getSurveyAnswerTable } from '../src/modules/surveys/results.ts';
import {
  createTestEvent,
  createTestMember,
  createTestSession,
  createTestStaff,
} from './support/factories.ts';
import { context, database } from './support/testServer.ts';

const QUESTIONS = [
  { id: 'overall', type: 'rating', prompt: 'Overall?', isRequired: true },
  { id: 'city', type: 'single_choice', prompt: 'Next city?', options: ['Austin', 'Boston'] },
  { id: 'notes', type: 'text', prompt: 'Anything else?' },
];

const staff = await createTestStaff();
let event, member, survey;

const postSurvey = (overrides = {}) =>
  staff.api
    .post(`/events/${event.id}/surveys`)
    .send({ title: 'Exit', questions: QUESTIONS, ...overrides });
const submitAnswers = (user, valuesById, version?) =>
  user.api.post(`/surveys/${survey.id}/responses`).send({
    answers: Object.entries(valuesById).map(([questionId, value]) => ({ questionId, value })),
    version,
  });
const updateSurvey = (changes) => staff.api.patch(`/surveys/${survey.id}`).send(changes);
const getResults = async () => (await staff.api.get(`/surveys/${survey.id}/results`)).body;
const listSurveys = async (user) => (await user.api.get(`/events/${event.id}/surveys`)).body.items;

beforeEach(async () => {
  event = await createTestEvent();
  member = await createTestMember(event);
  survey = (await postSurvey().expect(201)).body;
});

describe('responding', () => {
  it('marks the survey as submitted for the respondent only', async () => {
    await submitAnswers(member, { overall: 4 }).expect(204);

    expect(await listSurveys(member)).toMatchObject([{ isSubmitted: true, responseCount: null }]);
    expect(await listSurveys(staff)).toMatchObject([{ isSubmitted: false, responseCount: 1 }]);
  });

  it('stores one of two simultaneous responses', async () => {
    const responses = await Promise.all(
      [1, 2].map((overall) => submitAnswers(member, { overall })),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([204, 409]);
  });

  it.each([
    ['a missing required answer', { city: 0 }],
    ['a rating of 0', { overall: 0 }],
    ['a rating of 6', { overall: 6 }],
    ['a rating as text', { overall: '3' }],
    ['an option out of range', { overall: 3, city: 2 }],
    ['a number for text', { overall: 3, notes: 1 }],
    ['an unknown question', { overall: 3, other: 1 }],
  ])('refuses %s', async (_name, values) => {
    expect((await submitAnswers(member, values)).body.code).toBe('validation_failed');
  });

  it('refuses answers to an outdated version', async () => {
    await updateSurvey({ questions: QUESTIONS.toReversed() }).expect(200);

    const response = await submitAnswers(member, { overall: 3 }, survey.version);

    expect(response.body.code).toBe('survey_changed');
  });
});

describe('editing', () => {
  it('freezes the questions after the first response', async () => {
    await submitAnswers(member, { overall: 4 });

    expect((await updateSurvey({ questions: QUESTIONS.slice(1) })).body.code).toBe('survey_frozen');
  });

  it('still accepts a new title with unchanged questions', async () => {
    await submitAnswers(member, { overall: 4 });

    expect((await updateSurvey({ title: 'New', questions: QUESTIONS })).body.title).toBe('New');
  });

  it.each([
    ['repeated ids', [QUESTIONS[0], QUESTIONS[0]]],
    ['a choice with one option', [{ ...QUESTIONS[1], options: ['Austin'] }]],
    ['no questions', []],
  ])('refuses %s', async (_name, questions) => {
    expect((await postSurvey({ questions })).body.code).toBe('validation_failed');
  });

  it("refuses another event's session", async () => {
    const session = await createTestSession(await createTestEvent());

    expect((await postSurvey({ sessionId: session.id })).body.code).toBe('invalid_reference');
  });
});

describe('results', () => {
  it('summarizes each type of question', async () => {
    await submitAnswers(member, { overall: 5, city: 0, notes: 'More coffee' });
    await submitAnswers(await createTestMember(event), { overall: 2 });

    expect((await getResults()).questions).toMatchObject([
      { answerCount: 2, counts: [0, 1, 0, 0, 1], averageRating: 3.5 },
      { answerCount: 1, counts: [1, 0], averageRating: null },
      { answerCount: 1, textAnswers: ['More coffee'] },
    ]);
  });

  it("keeps a deleted account's answers", async () => {
    await submitAnswers(member, { overall: 5 });

    await database.delete(users).where(eq(users.id, member.id));

    expect((await getResults()).responseCount).toBe(1);
  });

  it('tabulates answers with option text and nothing about the respondent', async () => {
    await submitAnswers(member, { overall: 5, city: 0 });

    expect((await getSurveyAnswerTable(context, survey)).rows).toEqual([[5, 'Austin', null]]);
  });
});
