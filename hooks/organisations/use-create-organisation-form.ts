import { router } from 'expo-router';

import { useServices } from '@/context/services-context';
import { useSessionController } from '@/context/session-context';
import { useSignInFlow } from '@/context/sign-in-context';
import {
  createOrganisationContract,
  newOrganisationSchema,
  type NewOrganisation,
} from '@/domain/organisations/organisation-settings';
import { getDeviceTimeZone } from '@/domain/organisations/time-zones';
import { useSchemaForm, type SchemaForm } from '@/hooks/forms/use-schema-form';
import { useSignInSteps } from '@/hooks/sign-in/use-sign-in-steps';
import { callFunction } from '@/lib/callables/call-function';

export function useCreateOrganisationForm(signInToken: string): SchemaForm<NewOrganisation> {
  const services = useServices();
  const sessionController = useSessionController();
  const { organisationDraft, updateProgress } = useSignInFlow();
  const { returnToSignIn } = useSignInSteps();

  const { form } = useSchemaForm<NewOrganisation>({
    defaultValues: organisationDraft ?? { name: '', adminName: '', timeZone: getDeviceTimeZone() },
    schema: newOrganisationSchema,
    onChange: (values) => updateProgress({ organisationDraft: values }),
    async submit(values) {
      await sessionController.signIn(
        await callFunction(services, createOrganisationContract, { ...values, signInToken }),
      );
      router.replace('/members', { withAnchor: true });
    },
    onRefusal: returnToSignIn,
  });
  return form;
}
