import { getApps, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import path from 'node:path';

import { type BackendAddresses, LOOPBACK_HOST } from '@/dev/backend/addresses';
import { runWithTriggersDisabled } from '@/dev/backend/background-triggers';
import type { Backend } from '@/dev/backend/start-backend';
import { loadDirectoryExports } from '@/dev/support/load-directory-exports';

import { createDemoCompany, createNewOrganisation } from './create-company';
import { createMember } from './create-members';
import { NEW_ADMIN_ROW } from './demo-members';
import { seedAnalytics } from './seed-analytics';
import { seedCycleAccess } from './seed-cycle-access';
import type { FeatureSeed, SeededCompany } from './seeded-company';
import { writeDocuments } from './write-documents';

const FEATURE_SEED_DIRECTORY = path.join(__dirname, 'features');

async function clearEmulatorData({ projectId, ports }: BackendAddresses): Promise<void> {
  const urls = [
    `http://${LOOPBACK_HOST}:${ports.firestore}/emulator/v1/projects/${projectId}/databases/(default)/documents`,
    `http://${LOOPBACK_HOST}:${ports.auth}/emulator/v1/projects/${projectId}/accounts`,
  ];
  for (const url of urls) {
    const response = await fetch(url, { method: 'DELETE' });
    if (!response.ok) throw new Error(`DELETE ${url} failed with status ${response.status}`);
  }
}

async function seedCoreDocuments(): Promise<SeededCompany> {
  const firestore = getFirestore();
  const company = createDemoCompany();
  const members = [...company.members, createMember(NEW_ADMIN_ROW, null)];
  const authUsers = members.filter(({ status }) => status !== 'invited').map(({ id }) => ({ uid: id }));

  await getAuth().importUsers(authUsers);
  await writeDocuments(firestore, 'organisations', [company.organisation, createNewOrganisation()]);
  await writeDocuments(firestore, 'members', members);
  await writeDocuments(firestore, 'feedback', company.feedback);
  await writeDocuments(firestore, 'recognition', company.recognition);
  return { ...company, firestore };
}

async function seedFeatures(company: SeededCompany): Promise<void> {
  const featureSeeds = loadDirectoryExports<FeatureSeed>(FEATURE_SEED_DIRECTORY, 'seedFeature');
  for (const { moduleName, value: seedFeature } of featureSeeds) {
    try {
      await seedFeature(company);
    } catch (cause) {
      throw new Error(`dev/seed/features/${moduleName}.ts failed: ${String(cause)}`, { cause });
    }
  }
}

/** Replaces the emulators' data with the demo data. No trigger runs for these writes. */
export function seedBackend({ addresses, environment }: Backend): Promise<SeededCompany> {
  Object.assign(process.env, environment);
  if (getApps().length === 0) initializeApp({ projectId: addresses.projectId });

  return runWithTriggersDisabled(addresses, async () => {
    await clearEmulatorData(addresses);
    const company = await seedCoreDocuments();
    await seedFeatures(company);
    await seedCycleAccess(company);
    await seedAnalytics(company);
    return company;
  });
}
