import { createTemporaryDatabase, dropDatabase } from '../../dev/databases.ts';
import { migrateDatabase } from '../../src/db/migrate.ts';

/** Migrates one template database, which each test file then clones. */
export default async function createTemplateDatabase({ provide }) {
  const templateDatabaseUrl = await createTemporaryDatabase();
  await migrateDatabase(templateDatabaseUrl);
  provide('templateDatabaseUrl', templateDatabaseUrl);
  return () => dropDatabase(templateDatabaseUrl);
}
