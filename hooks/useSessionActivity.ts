import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { ApiSchema } from '@/api/types';
import { useLivePolls } from '@/services/polls';
import { useLiveQuestions } from '@/services/questions';
import { showToast } from '@/utils/toast';

type Poll = ApiSchema<'Poll'>;

export type ActivityTab = 'questions' | 'polls' | 'feedback';

/** Shows a toast when a poll goes live while this screen is in front. */
function usePollAnnouncements(polls: Poll[] | undefined, onPress: () => void): void {
  const isFocused = useIsFocused();
  const previousLiveIds = useRef<string[]>(undefined);
  const announcePoll = useEffectEvent(({ question }: Poll) => {
    if (isFocused) showToast('info', 'A poll is open', question, onPress);
  });

  useEffect(() => {
    if (!polls) return;
    const livePolls = polls.filter(({ status }) => status === 'live');
    const knownIds = previousLiveIds.current;
    const openedPoll = knownIds && livePolls.find(({ id }) => !knownIds.includes(id));
    if (openedPoll) announcePoll(openedPoll);
    previousLiveIds.current = livePolls.map(({ id }) => id);
  }, [polls]);
}

/**
 * The live questions and polls of a session, and the tab that is showing. `revealPolls` brings the
 * tab's content into view when the member taps a poll's announcement.
 */
export function useSessionActivity(session: ApiSchema<'Session'>, revealPolls?: () => void) {
  const [tab, setTab] = useState<ActivityTab>('questions');
  const questionsQuery = useLiveQuestions(session);
  const pollsQuery = useLivePolls({ eventId: session.eventId, sessionId: session.id });
  usePollAnnouncements(pollsQuery.data, () => {
    setTab('polls');
    revealPolls?.();
  });
  return { session, tab, setTab, questionsQuery, pollsQuery };
}

export type SessionActivity = ReturnType<typeof useSessionActivity>;
