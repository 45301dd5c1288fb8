import { contentPages } from '../../db/schema/pages.ts';
import {
  allowStaffOn,
  canViewInPersonContent,
  eventMemberAccess,
  eventStaffAccess,
} from '../../http/access.ts';
import { defineRoute } from '../../http/defineRoute.ts';
import { createListSchema } from '../../http/fields.ts';
import { defineSharedList } from '../../http/sharedBody.ts';
import { pageChangesSchema, pageInputSchema, pageOrderSchema, pageSchema } from './schemas.ts';
import {
  createPage,
  deletePage,
  listPages,
  listRemotePages,
  reorderPages,
  updatePage,
} from './service.ts';

const pageStaffAccess = allowStaffOn(contentPages, 'pageId');

const pageListSchema = createListSchema(pageSchema);
const sendAllPages = defineSharedList(pageListSchema, listPages);
const sendRemotePages = defineSharedList(pageListSchema, listRemotePages);

export const pageRoutes = [
  defineRoute({
    method: 'get',
    path: '/events/{eventId}/pages',
    operationId: 'listPages',
    summary: 'The pages that the caller may read, in order',
    access: eventMemberAccess,
    response: pageListSchema,
    handler: (context, actor) =>
      (canViewInPersonContent(actor) ? sendAllPages : sendRemotePages)(context, actor.event.id),
  }),

  defineRoute({
    method: 'post',
    path: '/events/{eventId}/pages',
    operationId: 'createPage',
    summary: 'Add a page after the existing ones',
    access: eventStaffAccess,
    body: pageInputSchema,
    status: 201,
    response: pageSchema,
    handler: (context, { body, ...actor }) => createPage(context, actor, body),
  }),

  defineRoute({
    method: 'put',
    path: '/events/{eventId}/page-order',
    operationId: 'reorderPages',
    summary: 'Put the listed pages in the given order',
    access: eventStaffAccess,
    body: pageOrderSchema,
    handler: (context, { event, body }) => reorderPages(context, event.id, body.pageIds),
  }),

  defineRoute({
    method: 'patch',
    path: '/pages/{pageId}',
    operationId: 'updatePage',
    summary: 'Edit a page',
    access: pageStaffAccess,
    body: pageChangesSchema,
    response: pageSchema,
    handler: (context, { resource, body, ...actor }) => updatePage(context, actor, resource, body),
  }),

  defineRoute({
    method: 'delete',
    path: '/pages/{pageId}',
    operationId: 'deletePage',
    summary: 'Delete a page with its comments',
    access: pageStaffAccess,
    handler: (context, { resource }) => deletePage(context, resource),
  }),
];
