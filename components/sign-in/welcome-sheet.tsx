import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MemberAvatar } from '@/components/directory/member-avatar';
import { getTextFieldProps } from '@/components/forms/field-props';
import { BottomSheet } from '@/components/ui/bottom-sheet';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { radii, spacing } from '@/constants/theme';
import { useCurrentMember, useOrganisation } from '@/context/identity-context';
import { useOptionalMember } from '@/hooks/directory/use-directory';
import { useDeclineMembership, useWelcomeForm } from '@/hooks/sign-in/use-welcome';
import { useIsKeyboardVisible } from '@/hooks/use-is-keyboard-visible';
import { useTheme } from '@/hooks/use-theme';

function Invitation(): ReactElement {
  const { tones } = useTheme();
  const organisation = useOrganisation();
  const inviter = useOptionalMember(useCurrentMember().invitedById);

  return (
    <View style={[styles.invitation, { backgroundColor: tones.brand.background }]}>
      {inviter && <MemberAvatar member={inviter} size={48} />}
      <Text style={styles.invitationText}>
        <Text variant="bodyStrong">{inviter?.name ?? 'An admin'}</Text> invited you to join{' '}
        <Text variant="bodyStrong">{organisation.name}</Text>.
      </Text>
    </View>
  );
}

/** Anyone can invite any address, so a new member confirms the organisation. Closing defers that to the next start. */
export function WelcomeSheet(): ReactElement {
  const { hasConfirmedMembership } = useCurrentMember();
  const organisation = useOrganisation();
  const [isClosed, setIsClosed] = useState(false);
  const [isDeclining, setIsDeclining] = useState(false);
  const form = useWelcomeForm(() => setIsClosed(true));
  const decline = useDeclineMembership();
  // On a small phone the invitation would push the name field behind the buttons.
  const isKeyboardVisible = useIsKeyboardVisible();

  const footer = isDeclining ? (
    <>
      <Button key="leave" label="Leave organisation" variant="destructive" onPress={decline.run} />
      <Button label="Go back" variant="secondary" onPress={() => setIsDeclining(false)} />
    </>
  ) : (
    <>
      <Button key="confirm" label="Get started" onPress={() => form.handleSubmit()} />
      <Button label="This isn’t my organisation" variant="ghost" onPress={() => setIsDeclining(true)} />
    </>
  );

  return (
    <BottomSheet
      visible={!hasConfirmedMembership && !isClosed}
      title={isDeclining ? 'Not your organisation?' : 'Welcome to Peerlight'}
      onClose={() => (isDeclining ? setIsDeclining(false) : setIsClosed(true))}
      footer={footer}
    >
      {isDeclining ? (
        <Text tone="secondary">
          {`We’ll cancel this invitation, remove your name and address from ${organisation.name} and sign you out. Any other organisation you belong to isn’t affected.`}
        </Text>
      ) : (
        !isKeyboardVisible && <Invitation />
      )}
      <form.Field name="name">
        {(field) =>
          !isDeclining && (
            <TextField
              label="Your name"
              hint="This is how colleagues will see you."
              autoComplete="name"
              autoCapitalize="words"
              {...getTextFieldProps(field)}
            />
          )
        }
      </form.Field>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  invitation: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
  },
  invitationText: { flex: 1 },
});
