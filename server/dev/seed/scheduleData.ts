import schedule from './schedule.json' with { type: 'json' };

export const CONVENTION_TIME_ZONE = 'America/Chicago';
/** The session that is moved to the current time on every start. */
export const LIVE_SESSION_TITLE = 'Recruitment That Lasts';
export const DEMO_STREAM_URL = 'https://stream.example.org/conclave';

export const { speakers: SPEAKERS, conventionSessions, academySessions } = schedule;

export type SessionTemplate = (typeof conventionSessions)[number];
