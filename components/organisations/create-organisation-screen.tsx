import { Redirect } from 'expo-router';
import { useRef, type ReactElement } from 'react';
import type { TextInput } from 'react-native';

import { getTextFieldProps } from '@/components/forms/field-props';
import { StepHeader } from '@/components/sign-in/step-header';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { TextField } from '@/components/ui/text-field';
import { useSignInFlow } from '@/context/sign-in-context';
import { MAX_ORGANISATION_NAME_LENGTH } from '@/domain/organisations/organisation-settings';
import type { VerifiedAddress } from '@/domain/sign-in/sign-in';
import { useCreateOrganisationForm } from '@/hooks/organisations/use-create-organisation-form';

import { TimeZoneField } from './time-zone-field';

function CreateOrganisationForm({ email, signInToken }: VerifiedAddress): ReactElement {
  const form = useCreateOrganisationForm(signInToken);
  const adminNameInputRef = useRef<TextInput>(null);

  return (
    <Screen footer={<Button label="Create organisation" onPress={() => form.handleSubmit()} />}>
      <StepHeader title="Create an organisation">You’ll be its admin, and invite your team next.</StepHeader>
      <form.Field name="name">
        {(field) => (
          <TextField
            label="Organisation name"
            autoComplete="organization"
            autoCapitalize="words"
            returnKeyType="next"
            submitBehavior="submit"
            characterLimit={MAX_ORGANISATION_NAME_LENGTH}
            onSubmitEditing={() => adminNameInputRef.current?.focus()}
            {...getTextFieldProps(field)}
          />
        )}
      </form.Field>
      <form.Field name="adminName">
        {(field) => (
          <TextField
            ref={adminNameInputRef}
            label="Your name"
            autoComplete="name"
            autoCapitalize="words"
            returnKeyType="done"
            {...getTextFieldProps(field)}
          />
        )}
      </form.Field>
      <form.Field name="timeZone">
        {(field) => (
          <TimeZoneField
            timeZone={field.state.value}
            onChange={field.handleChange}
            error={field.state.meta.errors[0]?.message}
          />
        )}
      </form.Field>
      <Notice
        icon="group"
        tone="info"
        title="Is your team already on Peerlight?"
        message={`Ask your admin to invite ${email}, then sign in again.`}
      />
    </Screen>
  );
}

export function CreateOrganisationScreen(): ReactElement {
  const { verifiedAddress } = useSignInFlow();
  return verifiedAddress ? <CreateOrganisationForm {...verifiedAddress} /> : <Redirect href="/sign-in" />;
}
