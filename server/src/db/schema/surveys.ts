import { index, jsonb, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { idColumn, instantColumn, versionColumn } from '../columns.ts';
import { eventIdColumn } from './events.ts';
import { sessions } from './schedule.ts';
import { authorIdColumn } from './users.ts';

export const SURVEY_QUESTION_TYPES = ['rating', 'single_choice', 'text'] as const;

export interface SurveyQuestion {
  id: string;
  type: (typeof SURVEY_QUESTION_TYPES)[number];
  prompt: string;
  isRequired: boolean;
  /** Empty unless `type` is `single_choice`. */
  options: string[];
}

export interface SurveyAnswer {
  questionId: string;
  /** A rating from 1 to 5, an option index, or text, according to the question's type. */
  value: number | string;
}

export const surveys = pgTable(
  'surveys',
  {
    id: idColumn(),
    eventId: eventIdColumn(),
    /** Set for session feedback. */
    sessionId: uuid().references(() => sessions.id, { onDelete: 'cascade' }),
    title: text().notNull(),
    questions: jsonb().$type<SurveyQuestion[]>().notNull(),
    createdAt: instantColumn().notNull(),
    version: versionColumn(),
  },
  (table) => [index().on(table.eventId), index().on(table.sessionId)],
);

export const surveyResponses = pgTable(
  'survey_responses',
  {
    id: idColumn(),
    eventId: eventIdColumn(),
    surveyId: uuid()
      .notNull()
      .references(() => surveys.id, { onDelete: 'cascade' }),
    userId: authorIdColumn(),
    answers: jsonb().$type<SurveyAnswer[]>().notNull(),
    submittedAt: instantColumn().notNull(),
  },
  (table) => [unique().on(table.surveyId, table.userId), index().on(table.userId)],
);

export type Survey = typeof surveys.$inferSelect;
