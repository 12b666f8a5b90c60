import { router } from 'expo-router';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Chevron } from '@/components/ui/chevron';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { formatDateWithYear } from '@/domain/dates/format-date';
import { describeCloseDate, summariseScores } from '@/domain/surveys/describe-survey';
import { MIN_RESPONSE_COUNT } from '@/domain/surveys/reporting-groups';
import { isAcceptingResponses, type Survey } from '@/domain/surveys/survey';
import { useToday } from '@/hooks/dates/use-now';

import { ResponseRate } from './response-rate';

function getBadge({ publication, responseCount }: Survey, isOpen: boolean): ComponentProps<typeof Badge> {
  if (isOpen) return { label: 'Open', tone: 'brand' };
  if (publication) return { label: 'Published', tone: 'success' };
  if (responseCount === null) return { label: 'Closing', tone: 'warning' };
  return responseCount < MIN_RESPONSE_COUNT
    ? { label: 'Too few answers' }
    : { label: 'Results ready', tone: 'info' };
}

export function SurveyCard({ survey }: { survey: Survey }): ReactElement {
  const { id, name, closeDate, publication } = survey;
  const today = useToday();
  const isOpen = isAcceptingResponses(survey, today);

  return (
    <Card onPress={() => router.navigate(`/surveys/${id}`)}>
      <View style={styles.row}>
        <View style={styles.titles}>
          <Text variant="headline">{name}</Text>
          <View style={styles.details}>
            <Badge {...getBadge(survey, isOpen)} />
            <Text variant="caption" tone="secondary">
              {isOpen ? describeCloseDate(closeDate, today) : `Closed ${formatDateWithYear(closeDate)}`}
            </Text>
          </View>
        </View>
        <Chevron />
      </View>
      {isOpen && <ResponseRate key={id} survey={survey} />}
      {publication && <Text variant="subhead">{summariseScores(publication.scores)}</Text>}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  titles: { flex: 1, gap: spacing.sm },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
});
