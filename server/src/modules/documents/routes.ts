import { documents } from '../../db/schema/documents.ts';
import { allowStaffOn, eventMemberAccess, eventStaffAccess } from '../../http/access.ts';
import { defineRoute } from '../../http/defineRoute.ts';
import { createListSchema } from '../../http/fields.ts';
import { defineSharedList } from '../../http/sharedBody.ts';
import { documentChangesSchema, documentInputSchema, documentSchema } from './schemas.ts';
import { createDocument, deleteDocument, listDocuments, updateDocument } from './service.ts';

const documentStaffAccess = allowStaffOn(documents, 'documentId');

const documentListSchema = createListSchema(documentSchema);
const sendDocumentList = defineSharedList(documentListSchema, listDocuments);

export const documentRoutes = [
  defineRoute({
    method: 'get',
    path: '/events/{eventId}/documents',
    operationId: 'listDocuments',
    summary: 'Every document, by title',
    access: eventMemberAccess,
    response: documentListSchema,
    handler: (context, { event }) => sendDocumentList(context, event.id),
  }),

  defineRoute({
    method: 'post',
    path: '/events/{eventId}/documents',
    operationId: 'createDocument',
    summary: 'Add a document',
    access: eventStaffAccess,
    body: documentInputSchema,
    status: 201,
    response: documentSchema,
    handler: (context, { body, ...actor }) => createDocument(context, actor, body),
  }),

  defineRoute({
    method: 'patch',
    path: '/documents/{documentId}',
    operationId: 'updateDocument',
    summary: 'Rename a document or replace its file',
    access: documentStaffAccess,
    body: documentChangesSchema,
    response: documentSchema,
    handler: (context, { resource, body, ...actor }) =>
      updateDocument(context, actor, resource, body),
  }),

  defineRoute({
    method: 'delete',
    path: '/documents/{documentId}',
    operationId: 'deleteDocument',
    summary: 'Delete a document',
    access: documentStaffAccess,
    handler: (context, { resource }) => deleteDocument(context, resource),
  }),
];
