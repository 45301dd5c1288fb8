import { subMinutes } from 'date-fns';
import type { Context } from '../../src/context.ts';
import { getFirstRow } from '../../src/db/queries.ts';
import { type Poll, polls, pollVotes } from '../../src/db/schema/polls.ts';
import type { Demo } from './events.ts';
import { getCyclicItem } from './members.ts';
import { expandCounts, getSessionId, listParticipantIds } from './participation.ts';
import { LIVE_SESSION_TITLE } from './scheduleData.ts';

interface PollTemplate extends Pick<Poll, 'question' | 'status'> {
  sessionTitle: string;
  countsByOption: Record<string, number>;
}

const POLL_TEMPLATES: PollTemplate[] = [
  {
    sessionTitle: 'Opening Business Session',
    status: 'closed',
    question: 'Adopt the agenda as printed?',
    countsByOption: { Aye: 241, Nay: 12, Abstain: 19 },
  },
  {
    sessionTitle: LIVE_SESSION_TITLE,
    status: 'closed',
    question: 'How large was your last new member class?',
    countsByOption: { 'Under 10': 41, '10 to 19': 88, '20 to 29': 47, '30 or more': 16 },
  },
  {
    sessionTitle: LIVE_SESSION_TITLE,
    status: 'live',
    question: 'Where do you lose new members?',
    countsByOption: { 'The first month': 123, 'After initiation': 58, 'Senior year': 32 },
  },
  {
    sessionTitle: LIVE_SESSION_TITLE,
    status: 'draft',
    question: 'Which idea will you try first?',
    countsByOption: {
      'A mentor from day one': 0,
      'Year-round recruitment': 0,
      'Exit interviews': 0,
    },
  },
  {
    sessionTitle: 'Elections and Final Votes',
    status: 'draft',
    question: 'Which city should host the next Conclave?',
    countsByOption: { Atlanta: 0, Denver: 0, Philadelphia: 0 },
  },
];

export async function seedPolls({ database, clock }: Context, demo: Demo): Promise<void> {
  const voterIds = listParticipantIds(demo);
  for (const [index, { sessionTitle, countsByOption, ...fields }] of POLL_TEMPLATES.entries()) {
    const rows = await database
      .insert(polls)
      .values({
        ...fields,
        options: Object.keys(countsByOption),
        eventId: demo.convention.id,
        sessionId: getSessionId(demo, sessionTitle),
        createdAt: subMinutes(clock.now(), 120 - index),
      })
      .returning();
    const votes = expandCounts(Object.values(countsByOption)).map((optionIndex, voterIndex) => ({
      pollId: getFirstRow(rows).id,
      userId: getCyclicItem(voterIds, voterIndex),
      optionIndex,
    }));
    if (votes.length > 0) await database.insert(pollVotes).values(votes);
  }
}
