import { index, pgTable, text } from 'drizzle-orm/pg-core';
import { idColumn, instantColumn } from '../columns.ts';
import { userIdColumn } from './users.ts';

/** A sign-in that was redirected to the identity provider and has not returned yet. */
export const authorizationRequests = pgTable('authorization_requests', {
  state: text().primaryKey(),
  nonce: text().notNull(),
  providerCodeVerifier: text().notNull(),
  appCodeChallenge: text().notNull(),
  appRedirectUri: text().notNull(),
  expiresAt: instantColumn().notNull(),
});

/** A single-use code that the app exchanges for an access token. */
export const authorizationCodes = pgTable('authorization_codes', {
  codeHash: text().primaryKey(),
  userId: userIdColumn(),
  appCodeChallenge: text().notNull(),
  expiresAt: instantColumn().notNull(),
});

/** One sign-in on one device. Deleting the row revokes every access token issued for it. */
export const accessGrants = pgTable(
  'access_grants',
  { id: idColumn(), userId: userIdColumn(), expiresAt: instantColumn().notNull() },
  (table) => [index().on(table.userId)],
);
