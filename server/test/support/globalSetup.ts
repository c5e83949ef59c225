import type { TestProject } from 'vitest/node';
import { createTemporaryDatabase, dropDatabase } from '../../dev/databases.ts';
import { migrateDatabase } from '../../src/database/migrations.ts';

declare module 'vitest' {
  interface ProvidedContext {
    templateDatabaseUrl: string;
  }
}

/** Migrates one template, which each test file clones. */
export default async function createTemplateDatabase(project: TestProject) {
  const databaseUrl = await createTemporaryDatabase();
  await migrateDatabase(databaseUrl);
  project.provide('templateDatabaseUrl', databaseUrl);
  return () => dropDatabase(databaseUrl);
}
