import {
  type QueryClient,
  queryOptions,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { requestApi } from '@/api/client';
import type { ApiSchema } from '@/api/types';
import { useSocketMessage } from '@/context/RealtimeContext';
import { removeById, upsertById } from '@/utils/collections';
import { patchQueryData, PERSISTED_QUERY_OPTIONS } from './queryCache';

type Drawing = ApiSchema<'Drawing'>;

function getDrawingsQuery(eventId: string) {
  return queryOptions({
    queryKey: ['event', eventId, 'drawings'],
    queryFn: async ({ signal }) =>
      (await requestApi('get', '/events/{eventId}/drawings', { path: { eventId }, signal })).items,
    ...PERSISTED_QUERY_OPTIONS,
  });
}

function getStaffDrawingQuery(drawingId: string) {
  return queryOptions({
    queryKey: ['staffDrawing', drawingId],
    queryFn: ({ signal }) =>
      requestApi('get', '/drawings/{drawingId}', { path: { drawingId }, signal }),
    // The eligible count changes as members earn points.
    staleTime: 0,
  });
}

function storeDrawing(queryClient: QueryClient, drawing: Drawing): void {
  const { queryKey } = getDrawingsQuery(drawing.eventId);
  patchQueryData(queryClient, queryKey, (drawings) => upsertById(drawings, [drawing]));
}

function storeStaffDrawing(queryClient: QueryClient, drawing: ApiSchema<'StaffDrawing'>): void {
  storeDrawing(queryClient, drawing);
  queryClient.setQueryData(getStaffDrawingQuery(drawing.id).queryKey, drawing);
}

function removeDrawing(queryClient: QueryClient, eventId: string, drawingId: string): void {
  const { queryKey } = getDrawingsQuery(eventId);
  patchQueryData(queryClient, queryKey, (drawings) => removeById(drawings, [drawingId]));
}

export function useDrawings(eventId: string) {
  return useQuery(getDrawingsQuery(eventId));
}

export function useStaffDrawing(drawingId: string) {
  return useQuery(getStaffDrawingQuery(drawingId));
}

/** Creates a drawing, or edits the one with `drawingId`. */
export function useSaveDrawing(eventId: string, drawingId?: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: ApiSchema<'DrawingInput'> & { version?: number }) =>
      drawingId
        ? requestApi('patch', '/drawings/{drawingId}', { path: { drawingId }, body })
        : requestApi('post', '/events/{eventId}/drawings', { path: { eventId }, body }),
    onSuccess: (drawing) => storeStaffDrawing(queryClient, drawing),
    meta: { hasInlineError: true },
  });
}

export function useDeleteDrawing(eventId: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (drawingId: string) =>
      requestApi('delete', '/drawings/{drawingId}', { path: { drawingId } }),
    onSuccess: (_result, drawingId) => removeDrawing(queryClient, eventId, drawingId),
    meta: { hasInlineError: true },
  });
}

export function useDrawWinner(drawingId: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => requestApi('post', '/drawings/{drawingId}/winner', { path: { drawingId } }),
    onSuccess: (drawing) => storeStaffDrawing(queryClient, drawing),
    onError: () => void queryClient.invalidateQueries(getStaffDrawingQuery(drawingId)),
  });
}

export function useVoidWin() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (winId: string) =>
      requestApi('put', '/drawing-wins/{winId}/void', { path: { winId } }),
    onSuccess: (drawing) => storeStaffDrawing(queryClient, drawing),
  });
}

export function useDrawingUpdates(): void {
  const queryClient = useQueryClient();
  useSocketMessage('drawing.update', (drawing) => {
    storeDrawing(queryClient, drawing);
    void queryClient.invalidateQueries(getStaffDrawingQuery(drawing.id));
  });
  useSocketMessage('drawing.delete', ({ id, eventId }) => removeDrawing(queryClient, eventId, id));
}
