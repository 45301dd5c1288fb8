import type { Context } from '../../context.ts';
import { type ContentPage, contentPages } from '../../db/schema/pages.ts';
import { type Comment, comments, type Question, questions } from '../../db/schema/posts.ts';
import {
  type AccessRule,
  allowMembersOf,
  authorizeResource,
  canViewInPersonContent,
  type EventActor,
  isStaff,
} from '../../http/access.ts';
import { ApiError } from '../../http/errors.ts';

function restrictAccess<Actor>(
  rule: AccessRule<Actor>,
  assertAllowed: (context: Context, actor: Actor) => void | Promise<void>,
): AccessRule<Actor> {
  return {
    level: rule.level,
    async authorize(context, request) {
      const actor = await rule.authorize(context, request);
      await assertAllowed(context, actor);
      return actor;
    },
  };
}

function assertCanReadHiddenPost(actor: EventActor, post: Question | Comment): void {
  if (!isStaff(actor) && post.userId !== actor.user.id) {
    throw new ApiError('not_found', `Post ${post.id} does not exist`);
  }
}

function assertCanReadPage(actor: EventActor, page: ContentPage): void {
  if (page.inPersonOnly && !canViewInPersonContent(actor)) {
    throw new ApiError('in_person_required', `Page ${page.id} is for in-person attendees`);
  }
}

export const pageReaderAccess = restrictAccess(
  allowMembersOf(contentPages, 'pageId'),
  (_context, actor) => assertCanReadPage(actor, actor.resource),
);

export const questionReaderAccess = restrictAccess(
  allowMembersOf(questions, 'questionId'),
  (_context, actor) => {
    if (actor.resource.status === 'hidden') assertCanReadHiddenPost(actor, actor.resource);
  },
);

export const commentReaderAccess = restrictAccess(
  allowMembersOf(comments, 'commentId'),
  async (context, actor) => {
    if (actor.resource.hidden) assertCanReadHiddenPost(actor, actor.resource);
    const page = await authorizeResource(context, actor, contentPages, actor.resource.pageId);
    assertCanReadPage(actor, page.resource);
  },
);
