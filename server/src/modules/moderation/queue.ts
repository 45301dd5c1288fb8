import { and, desc, eq, isNull, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { orderBy } from 'es-toolkit';
import type { Context } from '../../context.ts';
import { contentPages } from '../../db/schema/pages.ts';
import {
  comments,
  type Question,
  questions,
  type ReportReason,
  reports,
} from '../../db/schema/posts.ts';
import { sessions } from '../../db/schema/schedule.ts';
import { users } from '../../db/schema/users.ts';
import { createPage } from '../../http/pagination.ts';
import type { PostSortKey } from '../posts/schemas.ts';
import {
  getPostSortKey,
  matchPostsBefore,
  type PostTable,
  serializePost,
} from '../posts/service.ts';
import { memberSummaryColumns } from '../users/service.ts';

const QUEUE_PAGE_SIZE = 50;

interface QueueQuery {
  filter: 'reported' | 'recent';
  cursor?: PostSortKey;
}

interface PostSource {
  kind: 'question' | 'comment';
  table: PostTable;
  parentTable: typeof sessions | typeof contentPages;
  parentId: PgColumn;
  reportedId: PgColumn;
  status: ReturnType<typeof sql<Question['status']>>;
}

const POST_SOURCES: PostSource[] = [
  {
    kind: 'question',
    table: questions,
    parentTable: sessions,
    parentId: questions.sessionId,
    reportedId: reports.questionId,
    status: sql`${questions.status}`,
  },
  {
    kind: 'comment',
    table: comments,
    parentTable: contentPages,
    parentId: comments.pageId,
    reportedId: reports.commentId,
    status: sql`case when ${comments.hidden} then 'hidden' else 'open' end`,
  },
];

async function listSourcePosts(
  { database }: Context,
  { kind, table, parentTable, parentId, reportedId, status }: PostSource,
  eventId: string,
  { filter, cursor }: QueueQuery,
) {
  const openReasons = database
    .select({ reason: reports.reason })
    .from(reports)
    .where(and(eq(reportedId, table.id), isNull(reports.resolvedAt)));
  const isInFilter = filter === 'reported' ? sql`exists ${openReasons}` : undefined;
  const rows = await database
    .select({
      id: table.id,
      body: table.body,
      createdAt: table.createdAt,
      status,
      author: memberSummaryColumns,
      parentId: parentTable.id,
      parentTitle: parentTable.title,
      reasons: sql<ReportReason[]>`array${openReasons}`,
    })
    .from(table)
    .innerJoin(parentTable, eq(parentTable.id, parentId))
    .leftJoin(users, eq(users.id, table.userId))
    .where(and(eq(table.eventId, eventId), isInFilter, matchPostsBefore(table, cursor)))
    .orderBy(desc(table.createdAt), desc(table.id))
    .limit(QUEUE_PAGE_SIZE + 1);
  return rows.map(({ reasons, ...post }) => ({
    ...serializePost(post),
    kind,
    reportCount: reasons.length,
    reportReasons: [...new Set(reasons)],
  }));
}

/** Returns the event's questions and comments together, newest first. Reporters stay unnamed. */
export async function listModerationQueue(context: Context, eventId: string, query: QueueQuery) {
  const postLists = await Promise.all(
    POST_SOURCES.map((source) => listSourcePosts(context, source, eventId, query)),
  );
  const posts = orderBy(postLists.flat(), [(post) => post.createdAt.getTime(), 'id'], ['desc']);
  return createPage(posts, QUEUE_PAGE_SIZE, getPostSortKey);
}
