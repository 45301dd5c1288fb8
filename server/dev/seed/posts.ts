import { subMinutes } from 'date-fns';
import { eq } from 'drizzle-orm';
import type { Context } from '../../src/context.ts';
import { getFirstRow } from '../../src/db/queries.ts';
import { contentPages } from '../../src/db/schema/pages.ts';
import {
  comments,
  type Question,
  questions,
  questionUpvotes,
  type ReportReason,
  reports,
} from '../../src/db/schema/posts.ts';
import type { Demo } from './events.ts';
import { getCyclicItem } from './members.ts';
import { getSessionId, listParticipantIds } from './participation.ts';
import { LIVE_SESSION_TITLE } from './scheduleData.ts';

interface QuestionTemplate {
  body: string;
  upvoteCount: number;
  status?: Question['status'];
  reportReasons?: ReportReason[];
}

const QUESTIONS_BY_SESSION_TITLE: Record<string, QuestionTemplate[]> = {
  [LIVE_SESSION_TITLE]: [
    {
      body: 'How do you keep seniors involved in recruitment when they are busy with job interviews?',
      upvoteCount: 42,
    },
    {
      body: 'What did the first six weeks look like before you changed them?',
      upvoteCount: 31,
      status: 'answered',
    },
    {
      body: 'We are a chapter of fourteen on a commuter campus. Where would you start?',
      upvoteCount: 27,
    },
    {
      body: 'When is the right moment to talk about dues with a potential member?',
      upvoteCount: 18,
    },
    { body: 'Will the mentor pairing worksheet be shared afterwards?', upvoteCount: 6 },
    {
      body: 'Selling two banquet tickets, message me for the price.',
      upvoteCount: 0,
      reportReasons: ['spam', 'spam'],
    },
    { body: 'Can someone wake up the Zeta Rho table?', upvoteCount: 1, status: 'hidden' },
  ],
  'Opening Business Session': [
    {
      body: 'Can remote delegates propose amendments from the floor?',
      upvoteCount: 54,
      status: 'answered',
    },
    { body: 'When will the audited budget be posted?', upvoteCount: 22 },
  ],
  'Meet the Candidates': [
    {
      body: 'What would you do in your first year for chapters under twenty members?',
      upvoteCount: 15,
    },
    {
      body: 'Why should we trust a candidate who ran his own chapter into the ground?',
      upvoteCount: 2,
      reportReasons: ['harassment'],
    },
  ],
};

const COMMENTS_BY_PAGE_KIND = {
  page: [
    'This answered everything our delegation was asking. Thank you.',
    'First Conclave for me. Glad to have it all in one spot.',
    'Sharing this with the brothers back home who could not make it.',
  ],
  attire: ['Is a navy blazer fine for this?', 'It was last time. You will be in good company.'],
  map: ['The east elevators are much quicker between sessions.'],
  guide: [
    'Went with six brothers last night. Worth the walk.',
    'Call ahead if you are a big group.',
  ],
};

function insertReports(
  { database, clock }: Context,
  demo: Demo,
  post: { questionId: string } | { commentId: string },
  reasons: ReportReason[],
) {
  const values = reasons.map((reason, index) => ({
    ...post,
    reason,
    eventId: demo.convention.id,
    reporterId: getCyclicItem(listParticipantIds(demo), 200 + index),
    createdAt: clock.now(),
  }));
  return database.insert(reports).values(values);
}

export async function seedQuestions(context: Context, demo: Demo): Promise<void> {
  const { database, clock } = context;
  const memberIds = listParticipantIds(demo);
  const templates = Object.entries(QUESTIONS_BY_SESSION_TITLE).flatMap(([title, templates]) =>
    templates.map((template) => ({ ...template, sessionId: getSessionId(demo, title) })),
  );
  for (const [index, { upvoteCount, reportReasons, ...fields }] of templates.entries()) {
    const rows = await database
      .insert(questions)
      .values({
        ...fields,
        eventId: demo.convention.id,
        userId: getCyclicItem(memberIds, index),
        createdAt: subMinutes(clock.now(), 24 - index * 2),
      })
      .returning();
    const questionId = getFirstRow(rows).id;
    const upvotes = memberIds.slice(0, upvoteCount).map((userId) => ({ questionId, userId }));
    if (upvotes.length > 0) await database.insert(questionUpvotes).values(upvotes);
    if (reportReasons) await insertReports(context, demo, { questionId }, reportReasons);
  }
}

export async function seedComments(context: Context, demo: Demo): Promise<void> {
  const { database, clock } = context;
  const eventId = demo.convention.id;
  const pages = await database
    .select()
    .from(contentPages)
    .where(eq(contentPages.eventId, eventId))
    .orderBy(contentPages.sortOrder);
  const inPersonIds = demo.registrations
    .filter(({ attendanceMode }) => attendanceMode === 'in_person')
    .map(({ userId }) => userId);
  const values = pages.flatMap(({ id: pageId, kind }, pageIndex) =>
    COMMENTS_BY_PAGE_KIND[kind].map((body, index) => ({
      eventId,
      pageId,
      body,
      userId: getCyclicItem(inPersonIds, 20 + pageIndex * 3 + index),
      createdAt: subMinutes(clock.now(), 600 + pageIndex * 17 - index * 190),
    })),
  );
  const [firstComment] = values;
  if (!firstComment) return;
  const reportedComment = {
    ...firstComment,
    body: 'Cheap custom jerseys for your whole chapter, ask me for a discount code!',
    userId: getCyclicItem(inPersonIds, 15),
    createdAt: subMinutes(clock.now(), 45),
  };
  const rows = await database
    .insert(comments)
    .values([reportedComment, ...values])
    .returning();
  await insertReports(context, demo, { commentId: getFirstRow(rows).id }, ['spam', 'other']);
}
