import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProgressBar } from '@/components/ui/progress-bar';
import { Skeleton, SkeletonGroup } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { calculatePercentage, formatPercentage } from '@/domain/analytics/calculate-percentage';
import { MIN_RESPONSE_COUNT } from '@/domain/surveys/reporting-groups';
import type { Survey } from '@/domain/surveys/survey';
import { formatInteger } from '@/domain/text/format-count';
import { useIsOnline } from '@/hooks/session/use-session-state';
import { useResponseCount } from '@/hooks/surveys/use-response-count';

/** The only figure that exists while a survey is open. */
export function ResponseRate({ survey, isLarge }: { survey: Survey; isLarge?: boolean }): ReactElement {
  const { data: responseCount, isError } = useResponseCount(survey.id);
  const isOnline = useIsOnline();

  if (responseCount === undefined) {
    return isOnline && !isError ? (
      <SkeletonGroup>
        <Skeleton height={isLarge ? 52 : 36} />
      </SkeletonGroup>
    ) : (
      <Text variant="subhead" tone="secondary">
        {isOnline
          ? 'We couldn’t load the response rate. We’ll keep trying.'
          : 'The response rate will load when you’re back online.'}
      </Text>
    );
  }
  if (responseCount < MIN_RESPONSE_COUNT) {
    return (
      <Text variant="subhead" tone="secondary">
        {`Fewer than ${MIN_RESPONSE_COUNT} of ${formatInteger(survey.audienceCount)} have answered. The rate shows from ${MIN_RESPONSE_COUNT} answers.`}
      </Text>
    );
  }
  const percentage = calculatePercentage(responseCount, survey.audienceCount);
  return (
    <View style={styles.rate}>
      <View style={styles.figures}>
        <Text variant={isLarge ? 'largeTitle' : 'headline'}>{formatPercentage(percentage)}</Text>
        <Text variant="subhead" tone="secondary">
          {`${formatInteger(responseCount)} of ${formatInteger(survey.audienceCount)} answered`}
        </Text>
      </View>
      <ProgressBar label="Response rate" progress={(percentage ?? 0) / 100} />
    </View>
  );
}

const styles = StyleSheet.create({
  rate: { gap: spacing.sm },
  figures: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
});
