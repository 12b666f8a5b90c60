import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CloseCycleSheet } from '@/components/cycles/close-cycle-sheet';
import { ApproveAllButton } from '@/components/nominations/approve-all-button';
import { RemindOutstandingButton } from '@/components/notifications/remind-outstanding-button';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { radii, spacing } from '@/constants/theme';
import type { Cycle } from '@/domain/cycles/cycle';
import { findNextStep, listStages, STAGE_LABELS, type CycleStage } from '@/domain/cycles/cycle-stage';
import { useCycleProgress } from '@/hooks/cycles/use-cycle-statistics';
import { useToday } from '@/hooks/dates/use-now';
import { useTheme } from '@/hooks/use-theme';

export function StageTrack({
  stages,
  currentStage,
}: {
  stages: CycleStage[];
  currentStage: CycleStage;
}): ReactElement {
  const { colors } = useTheme();
  const currentIndex = stages.indexOf(currentStage);

  return (
    <View
      accessible
      aria-label={`Stage ${currentIndex + 1} of ${stages.length}: ${STAGE_LABELS[currentStage]}`}
      style={styles.track}
    >
      {stages.map((stage, index) => (
        <View key={stage} style={styles.stage}>
          <View
            style={[
              styles.segment,
              { backgroundColor: index <= currentIndex ? colors.brand : colors.control },
            ]}
          />
          <Text
            variant={index === currentIndex ? 'captionStrong' : 'caption'}
            tone={index === currentIndex ? 'brand' : 'secondary'}
            allowFontScaling={false}
          >
            {STAGE_LABELS[stage]}
          </Text>
        </View>
      ))}
    </View>
  );
}

/** The stage of an open cycle, and the admin's next step. */
export function StageCard({ cycle }: { cycle: Cycle }): ReactElement | null {
  const { data: progress } = useCycleProgress(cycle);
  const today = useToday();
  const [isClosing, setIsClosing] = useState(false);
  if (!progress) return null;

  const { stage, title, message, action } = findNextStep(cycle, progress, today);
  const isComplete = progress.overall.submittedCount === progress.overall.totalCount;
  return (
    <Card>
      <StageTrack stages={listStages(cycle.settings)} currentStage={stage} />
      <View style={styles.text}>
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text variant="subhead" tone="secondary">
          {message}
        </Text>
      </View>
      {action === 'approve' && <ApproveAllButton cycle={cycle} />}
      {action === 'close' && <Button label="Close cycle" icon="lock" onPress={() => setIsClosing(true)} />}
      {!(action === 'close' && isComplete) && <RemindOutstandingButton cycle={cycle} />}
      <CloseCycleSheet visible={isClosing} cycle={cycle} onClose={() => setIsClosing(false)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', gap: spacing.xs },
  stage: { flexGrow: 1, gap: spacing.xs },
  segment: { height: 4, borderRadius: radii.pill },
  text: { gap: 2 },
});
