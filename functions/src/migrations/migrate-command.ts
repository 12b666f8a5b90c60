import { parseArgs } from 'node:util';

import { MIGRATIONS } from './migrations';
import { runMigrations } from './run-migrations';

async function migrateProject(): Promise<void> {
  const { values } = parseArgs({ options: { 'dry-run': { type: 'boolean', default: false } } });
  const isDryRun = values['dry-run'];
  // Without it the Admin SDK would take whichever project the credentials belong to.
  const projectId = process.env.GOOGLE_CLOUD_PROJECT;
  if (!projectId) throw new Error('GOOGLE_CLOUD_PROJECT is not set. See docs/upgrades.md.');

  const results = await runMigrations(MIGRATIONS, { isDryRun });
  for (const { migration, visitedCount, changedCount } of results) {
    const counts = `${isDryRun ? 'would change' : 'changed'} ${changedCount} of ${visitedCount}`;
    console.log(`${migration.version}. ${migration.description}: ${counts} ${migration.collection}`);
  }
  console.log(isDryRun ? 'Nothing was written.' : `${projectId} is up to date.`);
}

migrateProject().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
