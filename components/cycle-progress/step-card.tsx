import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { radii, spacing } from '@/constants/theme';
import { STAGE_LABELS, type CycleStage, type NextStep } from '@/domain/cycles/cycle-stage';
import { useTheme } from '@/hooks/use-theme';

interface StepCardProps extends Omit<NextStep, 'action'> {
  /** Omit it to hide the track. */
  stages?: CycleStage[];
  children: ReactNode;
}

function StageTrack({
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

/** A cycle's stage, what happens next, and the buttons for it. */
export function StepCard({ stages, stage, title, message, children }: StepCardProps): ReactElement {
  return (
    <Card>
      {stages && <StageTrack stages={stages} currentStage={stage} />}
      <View style={styles.text}>
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text variant="subhead" tone="secondary">
          {message}
        </Text>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', gap: spacing.xs },
  stage: { flexGrow: 1, gap: spacing.xs },
  segment: { height: 4, borderRadius: radii.pill },
  text: { gap: 2 },
});
