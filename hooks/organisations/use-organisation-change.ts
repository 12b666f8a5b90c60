import { useSession } from '@/context/session-context';
import { useToast } from '@/context/toast-context';
import {
  updateOrganisationContract,
  type OrganisationChange,
} from '@/domain/organisations/organisation-settings';
import { useAction, type Action } from '@/hooks/actions/use-action';
import { callFunction } from '@/lib/callables/call-function';

const SAVED_MESSAGES: Record<OrganisationChange['kind'], string> = {
  rename: 'Name saved',
  set_time_zone: 'Time zone saved',
  add_value_tag: 'Value added',
  remove_value_tag: 'Value removed',
};

/** Returns a function that saves a change and confirms it in a toast. */
export function useSaveOrganisationChange(): (change: OrganisationChange) => Promise<void> {
  const session = useSession();
  const { showToast } = useToast();

  return async (change) => {
    await callFunction(session, updateOrganisationContract, change);
    showToast({ message: SAVED_MESSAGES[change.kind] });
  };
}

export function useOrganisationChange(onSaved: () => void): Action<OrganisationChange> {
  const saveChange = useSaveOrganisationChange();
  return useAction((change: OrganisationChange) => saveChange(change).then(onSaved));
}
