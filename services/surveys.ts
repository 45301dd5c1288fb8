import { queryOptions, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { requestApi } from '@/api/client';
import { hasErrorCode } from '@/api/requestError';
import type { ApiSchema } from '@/api/types';
import { findById, removeById, upsertById } from '@/utils/collections';
import { patchQueryData } from './queryCache';

type Survey = ApiSchema<'Survey'>;

function getSurveysQuery(eventId: string) {
  return queryOptions({
    queryKey: ['event', eventId, 'surveys'],
    queryFn: async ({ signal }) =>
      (await requestApi('get', '/events/{eventId}/surveys', { path: { eventId }, signal })).items,
    // No socket message reports a new survey or response.
    staleTime: 0,
  });
}

function usePatchSurveys(eventId: string) {
  const queryClient = useQueryClient();
  return (update: (surveys: Survey[]) => Survey[]) =>
    patchQueryData(queryClient, getSurveysQuery(eventId).queryKey, update);
}

export function useSurveys(eventId: string) {
  return useQuery(getSurveysQuery(eventId));
}

/** The data is null when the event has no such survey. */
export function useSurvey(eventId: string, surveyId: string | undefined) {
  return useQuery({
    ...getSurveysQuery(eventId),
    select: (surveys) => findById(surveys, surveyId),
  });
}

export function useSurveyResults(eventId: string, surveyId: string) {
  return useQuery({
    queryKey: ['event', eventId, 'surveyResults', surveyId],
    queryFn: ({ signal }) =>
      requestApi('get', '/surveys/{surveyId}/results', { path: { surveyId }, signal }),
    staleTime: 0,
  });
}

export function useSubmitSurvey(survey: Survey) {
  const { id: surveyId, eventId, version } = survey;
  const queryClient = useQueryClient();
  const patchSurveys = usePatchSurveys(eventId);
  return useMutation({
    async mutationFn(answers: ApiSchema<'SurveyAnswerInput'>[]) {
      const request = { path: { surveyId }, body: { answers, version } };
      try {
        await requestApi('post', '/surveys/{surveyId}/responses', request);
      } catch (error) {
        // An earlier attempt that timed out was stored after all.
        if (!hasErrorCode(error, 'survey_already_answered')) throw error;
      }
    },
    onSuccess: () =>
      patchSurveys((surveys) => upsertById(surveys, [{ ...survey, isSubmitted: true }])),
    async onError(error) {
      if (!hasErrorCode(error, 'survey_changed')) return;
      await queryClient.invalidateQueries(getSurveysQuery(eventId));
    },
    meta: { hasInlineError: true },
  });
}

/** Creates a survey, or edits the one with `surveyId`. */
export function useSaveSurvey(eventId: string, surveyId?: string) {
  const patchSurveys = usePatchSurveys(eventId);
  return useMutation({
    mutationFn: (body: ApiSchema<'SurveyInput'> & { version?: number }) =>
      surveyId
        ? requestApi('patch', '/surveys/{surveyId}', { path: { surveyId }, body })
        : requestApi('post', '/events/{eventId}/surveys', { path: { eventId }, body }),
    onSuccess: (survey) => patchSurveys((surveys) => upsertById(surveys, [survey])),
    meta: { hasInlineError: true },
  });
}

export function useDeleteSurvey(eventId: string) {
  const patchSurveys = usePatchSurveys(eventId);
  return useMutation({
    mutationFn: (surveyId: string) =>
      requestApi('delete', '/surveys/{surveyId}', { path: { surveyId } }),
    onSuccess: (_result, surveyId) => patchSurveys((surveys) => removeById(surveys, [surveyId])),
    meta: { hasInlineError: true },
  });
}
