import { z } from 'zod';
import { comments } from '../../db/schema/posts.ts';
import { allowStaffOn } from '../../http/access.ts';
import { defineRoute } from '../../http/defineRoute.ts';
import { createPageSchema } from '../../http/fields.ts';
import { createCursorSchema } from '../../http/pagination.ts';
import { commentReaderAccess, pageReaderAccess } from '../posts/access.ts';
import { createPostInputSchema, postShape, postSortKeySchema } from '../posts/schemas.ts';
import { assertCanDeletePost } from '../posts/service.ts';
import { createComment, deleteComment, listVisibleComments, setCommentHidden } from './service.ts';

const commentSchema = z
  .object({ ...postShape, pageId: z.uuid(), hidden: z.boolean() })
  .meta({ id: 'Comment' });

export const commentRoutes = [
  defineRoute({
    method: 'get',
    path: '/pages/{pageId}/comments',
    operationId: 'listComments',
    summary: "A page's comments, newest first",
    access: pageReaderAccess,
    query: z.object({ cursor: createCursorSchema(postSortKeySchema) }),
    response: createPageSchema(commentSchema),
    handler: (context, actor) =>
      listVisibleComments(context, actor, actor.resource.id, actor.query.cursor),
  }),

  defineRoute({
    method: 'post',
    path: '/pages/{pageId}/comments',
    operationId: 'createComment',
    summary: 'Comment on a page',
    access: pageReaderAccess,
    body: createPostInputSchema(1000).meta({ id: 'CommentInput' }),
    status: 201,
    response: commentSchema,
    handler: (context, { user, resource, body }) => createComment(context, user.id, resource, body),
  }),

  defineRoute({
    method: 'patch',
    path: '/comments/{commentId}',
    operationId: 'updateComment',
    summary: 'Hide or restore a comment',
    access: allowStaffOn(comments, 'commentId'),
    body: z.object({ hidden: z.boolean() }),
    response: commentSchema,
    handler: (context, { resource, body }) => setCommentHidden(context, resource.id, body.hidden),
  }),

  defineRoute({
    method: 'delete',
    path: '/comments/{commentId}',
    operationId: 'deleteComment',
    summary: 'Delete a comment, as its author or as staff',
    access: commentReaderAccess,
    handler(context, actor) {
      assertCanDeletePost(actor, actor.resource);
      return deleteComment(context, actor.resource.id);
    },
  }),
];
