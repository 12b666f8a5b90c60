import { revalidateLogic, useForm, type StandardSchemaV1 } from '@tanstack/react-form';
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
import { useAction } from '@/hooks/actions/use-action';
import type { SchemaForm } from '@/hooks/forms/use-draft-form';
import { useSignInSteps } from '@/hooks/sign-in/use-sign-in-steps';
import { callFunction } from '@/lib/callables/call-function';

export function useCreateOrganisationForm(signInToken: string): SchemaForm<NewOrganisation> {
  const services = useServices();
  const sessionController = useSessionController();
  const { organisationDraft, updateProgress } = useSignInFlow();
  const { returnToSignIn } = useSignInSteps();

  const submit = useAction(
    async (values: NewOrganisation) => {
      await sessionController.signIn(
        await callFunction(services, createOrganisationContract, { ...values, signInToken }),
      );
      router.replace('/members', { withAnchor: true });
    },
    { onRefusal: returnToSignIn },
  );

  return useForm({
    defaultValues: organisationDraft ?? { name: '', adminName: '', timeZone: getDeviceTimeZone() },
    validationLogic: revalidateLogic(),
    validators: { onDynamic: newOrganisationSchema as StandardSchemaV1<NewOrganisation, unknown> },
    listeners: { onChange: ({ formApi }) => updateProgress({ organisationDraft: formApi.state.values }) },
    onSubmit: ({ value }) => submit.run(value),
  });
}
