import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { connectClient } from '../src/db/client.ts';
import { getErrorCode } from '../src/db/errors.ts';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/conclave';
const UNDEFINED_DATABASE = '3D000';

export const configuredDatabaseUrl = process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL;

function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

function getQuotedDatabaseName(databaseUrl: string): string {
  return pg.escapeIdentifier(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
}

async function runMaintenanceStatement(databaseUrl: string, statement: string): Promise<void> {
  const client = await connectClient(replaceDatabaseName(databaseUrl, 'postgres'));
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

function createDatabaseAt(databaseUrl: string, templateUrl?: string): Promise<void> {
  const template = templateUrl ? getQuotedDatabaseName(templateUrl) : "template0 ENCODING 'UTF8'";
  const name = getQuotedDatabaseName(databaseUrl);
  return runMaintenanceStatement(databaseUrl, `CREATE DATABASE ${name} TEMPLATE ${template}`);
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await (await connectClient(databaseUrl)).end();
  } catch (error) {
    if (getErrorCode((error as Error).cause) !== UNDEFINED_DATABASE) throw error;
    await createDatabaseAt(databaseUrl);
  }
}

/** Creates a database with a random name on the server of `DATABASE_URL`, and returns its URL. */
export async function createTemporaryDatabase(templateUrl?: string): Promise<string> {
  const name = `conclave_temporary_${randomBytes(6).toString('hex')}`;
  const databaseUrl = replaceDatabaseName(configuredDatabaseUrl, name);
  await createDatabaseAt(databaseUrl, templateUrl);
  return databaseUrl;
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  const name = getQuotedDatabaseName(databaseUrl);
  return runMaintenanceStatement(databaseUrl, `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`);
}
