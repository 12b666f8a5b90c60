import { useCurrentMember, useOrganisation } from '@/context/identity-context';
import { useSession } from '@/context/session-context';
import { countDoneSteps, isNewOrganisation, listSetupSteps, type SetupStep } from '@/domain/home/setup-steps';
import { useToday } from '@/hooks/dates/use-now';
import { useIsDirectoryComplete, useMembersById } from '@/hooks/directory/use-directory';
import { useLiveQuery } from '@/hooks/live-queries/use-live-query';
import { useStoredValue } from '@/hooks/storage/use-stored-value';
import { isAvailableMember } from '@/domain/members/member';
import { createNewestCycleQuery } from '@/lib/cycles/cycle-queries';
import { SETUP_HIDDEN_KEY, SETUP_SETTINGS_OPENED_KEY } from '@/lib/home/setup-keys';

import type { HomeTask, HomeTaskList } from './home-task';

interface Setup extends Omit<HomeTaskList, 'tasks'> {
  /** Empty unless the member is an admin of a new organisation that has a step left. */
  steps: SetupStep[];
}

export function useSetup(): Setup {
  const session = useSession();
  const isAdmin = useCurrentMember().role === 'admin';
  const organisation = useOrganisation();
  const today = useToday();
  const members = [...useMembersById().values()].filter(isAvailableMember);
  const hasOpenedSettings = useStoredValue(SETUP_SETTINGS_OPENED_KEY) ?? false;
  const isDirectoryComplete = useIsDirectoryComplete();
  const isApplicable =
    isAdmin && isDirectoryComplete && isNewOrganisation(organisation, members.length, today);
  const { status, items, refresh } = useLiveQuery(isApplicable ? createNewestCycleQuery(session) : null);
  if (isAdmin && !isDirectoryComplete) return { status: 'loading', steps: [], refresh };
  if (!isApplicable || status !== 'ready') return { status, steps: [], refresh };

  const steps = listSetupSteps({ organisation, members, hasOpenedSettings, hasCycle: items.length > 0 });
  return { status, steps: countDoneSteps(steps) < steps.length ? steps : [], refresh };
}

/** Home shows the checklist itself while this is the only task. The Admin screen always has it. */
export function useSetupTasks(): HomeTaskList {
  const { status, steps, refresh } = useSetup();
  const isHidden = useStoredValue(SETUP_HIDDEN_KEY) ?? false;
  const task: HomeTask = {
    id: 'setup',
    kind: 'setup',
    title: 'Finish setting up',
    subtitle: `${countDoneSteps(steps)} of ${steps.length} steps done`,
    href: '/admin',
  };
  return { status, tasks: steps.length > 0 && !isHidden ? [task] : [], refresh };
}
