import { router, type Href } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { CheckboxIndicator } from '@/components/ui/checkbox';
import { Chevron } from '@/components/ui/chevron';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { MIN_TOUCH_SIZE, spacing } from '@/constants/theme';
import { useSession } from '@/context/session-context';
import { useToast } from '@/context/toast-context';
import { countDoneSteps, type SetupStep } from '@/domain/home/setup-steps';
import { useAction } from '@/hooks/actions/use-action';
import { useSetup } from '@/hooks/home/use-setup';
import { SETUP_HIDDEN_KEY, SETUP_SETTINGS_OPENED_KEY } from '@/lib/home/setup-keys';

import { CardHeader } from './card-header';

const STEP_CONTENT: Record<SetupStep['id'], { title: string; hint: string; href: Href }> = {
  members: { title: 'Invite your team', hint: 'By e-mail, or from a spreadsheet', href: '/members' },
  reporting_lines: {
    title: 'Set who reports to whom',
    hint: 'Open a member to choose their manager',
    href: '/members',
  },
  settings: {
    title: 'Check your values and time zone',
    hint: 'Recognition and due dates use them',
    href: '/organisation-settings',
  },
  cycle: { title: 'Create a review cycle', hint: 'Start from a template', href: '/cycles' },
};

function StepRow({ step, isNext }: { step: SetupStep; isNext: boolean }): ReactElement {
  const { storage } = useSession();
  const { title, hint, href } = STEP_CONTENT[step.id];
  const markSettingsOpened = useAction(() => storage.write(SETUP_SETTINGS_OPENED_KEY, true));

  function openStep(): void {
    router.navigate(href);
    if (step.id === 'settings') void markSettingsOpened.run();
  }

  return (
    <Touchable aria-label={step.isDone ? `${title}, done` : title} onPress={openStep} style={styles.step}>
      <CheckboxIndicator checked={step.isDone} />
      <View style={styles.stepText}>
        <Text variant={isNext ? 'label' : 'subhead'} tone={step.isDone ? 'secondary' : 'primary'}>
          {title}
        </Text>
        {isNext && (
          <Text variant="caption" tone="secondary">
            {hint}
          </Text>
        )}
      </View>
      {!step.isDone && <Chevron />}
    </Touchable>
  );
}

export function SetupChecklist({ canHide = false }: { canHide?: boolean }): ReactElement | null {
  const { storage } = useSession();
  const { showToast } = useToast();
  const { steps } = useSetup();
  const hide = useAction(async () => {
    await storage.write(SETUP_HIDDEN_KEY, true);
    showToast({ message: 'You can still find the checklist under Admin' });
  });
  if (steps.length === 0) return null;

  const doneCount = countDoneSteps(steps);
  const nextStep = steps.find(({ isDone }) => !isDone);

  return (
    <Card style={styles.card}>
      <CardHeader
        title="Get set up"
        detail={`${doneCount} of ${steps.length} done`}
        action={
          canHide
            ? { label: 'Hide', accessibilityLabel: 'Hide the checklist', onPress: () => void hide.run() }
            : undefined
        }
      />
      <View style={styles.progress}>
        <ProgressBar label="Set-up progress" progress={doneCount / steps.length} />
      </View>
      {steps.map((step) => (
        <StepRow key={step.id} step={step} isNext={step === nextStep} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, paddingBottom: spacing.sm },
  progress: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  step: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 6,
  },
  stepText: { flex: 1 },
});
