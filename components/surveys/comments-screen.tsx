import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LiveList } from '@/components/live-queries/live-list';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { useSession } from '@/context/session-context';
import { useLiveQuery } from '@/hooks/live-queries/use-live-query';
import { createCommentsQuery } from '@/lib/surveys/survey-queries';

import { SurveyLoader } from './survey-loader';

export function CommentsScreen(): ReactElement {
  const { surveyId, questionId } = useLocalSearchParams<{ surveyId: string; questionId: string }>();
  const pages = useLiveQuery(createCommentsQuery(useSession(), surveyId, questionId));
  const items = pages.items.flatMap(({ id, texts }) =>
    texts.map((text, index) => ({ id: `${id}/${index}`, text })),
  );

  return (
    <SurveyLoader surveyId={surveyId}>
      {({ name, questions }) => (
        <Screen title="Comments" subtitle={name} scrollable={false}>
          <LiveList
            result={{ ...pages, items }}
            header={
              <View style={styles.header}>
                <Text role="heading" variant="headline" userContent>
                  {questions.find(({ id }) => id === questionId)?.prompt}
                </Text>
                <Notice
                  inline
                  icon="lock"
                  message="From the whole survey, shuffled. Only admins can read them."
                />
              </View>
            }
            renderItem={({ item }) => (
              <Card>
                <Text userContent>{item.text}</Text>
              </Card>
            )}
            empty={<EmptyState icon="forum" tone="neutral" title="No comments on this question" />}
          />
        </Screen>
      )}
    </SurveyLoader>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingBottom: spacing.lg },
});
