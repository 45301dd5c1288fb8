import { z } from 'zod';
import { FIELD_LIMITS } from '@/api/generated/limits';
import type { ApiSchema } from '@/api/types';
import {
  createHttpsUrlRule,
  createIntegerRule,
  createTextRule,
  END_AFTER_START_CHECK,
} from './fields';

const { EventInput, RegistrationInput, SessionInput, SpeakerInput } = FIELD_LIMITS;

export const joinFormSchema = z.object({
  code: createTextRule(RegistrationInput.code, 'Enter the event code.'),
});

export const eventFormSchema = z
  .object({
    name: createTextRule(EventInput.name, "Enter the event's name."),
    mode: z.custom<ApiSchema<'EventMode'>>(),
    location: createTextRule(EventInput.location),
    timeZone: z.string(),
    startsAt: z.string(),
    endsAt: z.string(),
    bannerUrl: z.string().nullable(),
    drawingThreshold: createIntegerRule(0, 1_000_000),
    drawingRules: createTextRule(EventInput.drawingRules),
  })
  .check(END_AFTER_START_CHECK);

export const sessionFormSchema = z
  .object({
    title: createTextRule(SessionInput.title, "Enter the session's title."),
    startsAt: z.string(),
    endsAt: z.string(),
    room: createTextRule(SessionInput.room),
    track: createTextRule(SessionInput.track),
    speakerIds: z
      .array(z.string())
      .max(SessionInput.speakerIds, `Choose at most ${SessionInput.speakerIds} speakers.`),
    description: createTextRule(SessionInput.description),
    virtualRoomUrl: createHttpsUrlRule(SessionInput.virtualRoomUrl),
    isCancelled: z.boolean(),
  })
  .check(END_AFTER_START_CHECK);

export const speakerFormSchema = z.object({
  name: createTextRule(SpeakerInput.name, "Enter the speaker's name."),
  title: createTextRule(SpeakerInput.title),
  bio: createTextRule(SpeakerInput.bio),
  photoUrl: z.string().nullable(),
  featured: z.boolean(),
});
