import { requestApi } from '@/api/client';
import type { ApiSchema } from '@/api/types';
import { compareIgnoringCase } from '@/utils/collections';
import { defineEventCollection } from './eventCollection';

type Document = ApiSchema<'Document'>;

function compareDocuments(left: Document, right: Document): number {
  return compareIgnoringCase(left.title, right.title);
}

const documentCollection = defineEventCollection<Document, ApiSchema<'DocumentInput'>>({
  name: 'documents',
  compareItems: compareDocuments,
  listItems: (eventId, signal) =>
    requestApi('get', '/events/{eventId}/documents', { path: { eventId }, signal }),
  createItem: (eventId, body) =>
    requestApi('post', '/events/{eventId}/documents', { path: { eventId }, body }),
  updateItem: (documentId, body) =>
    requestApi('patch', '/documents/{documentId}', { path: { documentId }, body }),
  deleteItem: (documentId) =>
    requestApi('delete', '/documents/{documentId}', { path: { documentId } }),
});

export const {
  storeItem: storeDocument,
  useItems: useDocuments,
  useItem: useDocument,
  useSaveItem: useSaveDocument,
  useDeleteItem: useDeleteDocument,
} = documentCollection;
