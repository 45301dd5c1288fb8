import { subMinutes } from 'date-fns';
import type { Context } from '../../src/context.ts';
import { getFirstRow } from '../../src/db/queries.ts';
import { type SurveyQuestion, surveyResponses, surveys } from '../../src/db/schema/surveys.ts';
import type { Demo } from './events.ts';
import { getCyclicItem } from './members.ts';
import { expandCounts, getSessionId, listParticipantIds } from './participation.ts';
import { LIVE_SESSION_TITLE } from './scheduleData.ts';

/** A question with the values that its respondents give in turn. Each text is given once. */
type QuestionTemplate = Omit<SurveyQuestion, 'id'> & { values: (number | string)[] };

interface SurveyTemplate {
  title: string;
  sessionTitle?: string;
  responseCount: number;
  questions: QuestionTemplate[];
}

function createRating(prompt: string, countsByRating: number[]): QuestionTemplate {
  const values = expandCounts(countsByRating).map((index) => index + 1);
  return { type: 'rating', prompt, isRequired: true, options: [], values };
}

function createChoice(prompt: string, countsByOption: Record<string, number>): QuestionTemplate {
  const values = expandCounts(Object.values(countsByOption));
  const options = Object.keys(countsByOption);
  return { type: 'single_choice', prompt, isRequired: true, options, values };
}

function createText(prompt: string, values: string[]): QuestionTemplate {
  return { type: 'text', prompt, isRequired: false, options: [], values };
}

const FEEDBACK_QUESTIONS = [
  createRating('How useful was this session?', [0, 1, 3, 8, 11]),
  createChoice('How was the length?', { 'Too short': 5, 'About right': 13, 'Too long': 2 }),
  createText('What will you take home to your chapter?', [
    'Concrete steps we can start on next week.',
    'That smaller chapters have the same problems we do.',
  ]),
];

const SURVEY_TEMPLATES: SurveyTemplate[] = [
  {
    title: 'How is your Conclave going?',
    responseCount: 164,
    questions: [
      createRating('How would you rate the Conclave so far?', [1, 2, 6, 15, 17]),
      createChoice('What has been most valuable?', {
        'Meeting brothers': 19,
        Workshops: 11,
        'Business sessions': 6,
        Keynotes: 5,
      }),
      createText('What should we change next time?', [
        'Longer breaks between sessions. The elevators cannot keep up.',
        'More for alumni who have just graduated.',
        'The stream was excellent. Please repeat audience questions into the microphone.',
        'Coffee before the 7:30 sessions!',
      ]),
    ],
  },
  {
    title: 'Hotel and travel',
    responseCount: 0,
    questions: [
      createRating('How is the hotel?', []),
      createChoice('How did you travel here?', { Plane: 0, Car: 0, Train: 0, 'I am remote': 0 }),
    ],
  },
  ...[LIVE_SESSION_TITLE, 'Opening Business Session', 'Keynote: Deciding Under Pressure'].map(
    (sessionTitle, index) => ({
      title: 'Session feedback',
      sessionTitle,
      responseCount: 23 * (index + 1),
      questions: FEEDBACK_QUESTIONS,
    }),
  ),
];

function createAnswers(questions: (QuestionTemplate & { id: string })[], responseIndex: number) {
  return questions.flatMap(({ id: questionId, type, values }) => {
    const value = type === 'text' ? values[responseIndex] : getCyclicItem(values, responseIndex);
    return value === undefined ? [] : [{ questionId, value }];
  });
}

export async function seedSurveys({ database, clock }: Context, demo: Demo): Promise<void> {
  const eventId = demo.convention.id;
  for (const [index, template] of SURVEY_TEMPLATES.entries()) {
    const { title, sessionTitle, responseCount } = template;
    const questions = template.questions.map((question, index) => ({
      ...question,
      id: `q${index + 1}`,
    }));
    const rows = await database
      .insert(surveys)
      .values({
        eventId,
        title,
        sessionId: sessionTitle && getSessionId(demo, sessionTitle),
        questions: questions.map(({ values, ...question }) => question),
        createdAt: subMinutes(clock.now(), 600 - index),
      })
      .returning();
    const responses = listParticipantIds(demo)
      .slice(0, responseCount)
      .map((userId, responseIndex) => ({
        eventId,
        userId,
        surveyId: getFirstRow(rows).id,
        answers: createAnswers(questions, responseIndex),
        submittedAt: subMinutes(clock.now(), responseIndex + 1),
      }));
    if (responses.length > 0) await database.insert(surveyResponses).values(responses);
  }
}
