import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LiveList } from '@/components/live-queries/live-list';
import { ActionSheet, type SheetAction } from '@/components/ui/action-sheet';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import type { IconName } from '@/components/ui/icon';
import { ListGroup } from '@/components/ui/list-group';
import { Screen } from '@/components/ui/screen';
import { SectionHeader } from '@/components/ui/section-header';
import { spacing } from '@/constants/theme';
import { useCurrentMember } from '@/context/identity-context';
import { useSession } from '@/context/session-context';
import { formatDateWithYear } from '@/domain/dates/format-date';
import { SURVEY_TEMPLATES, type SurveyTemplate } from '@/domain/surveys/survey-templates';
import { formatCount } from '@/domain/text/format-count';
import { useLiveQuery } from '@/hooks/live-queries/use-live-query';
import { useTeamResults } from '@/hooks/surveys/use-team-results';
import { createAllSurveysQuery, createPublishedSurveysQuery } from '@/lib/surveys/survey-queries';

import { ResultRow } from './result-row';
import { SurveyCard } from './survey-card';

const TEMPLATE_ICONS: Record<SurveyTemplate['id'], IconName> = {
  engagement: 'favorite-border',
  wellbeing: 'spa',
  management: 'diversity-3',
  change: 'alt-route',
};

const NEW_SURVEY_ACTIONS: SheetAction[] = [
  ...SURVEY_TEMPLATES.map(({ id, name, description, questions }): SheetAction => ({
    label: name,
    subtitle: `${formatCount(questions.length, 'question')} · ${description}`,
    icon: TEMPLATE_ICONS[id],
    onPress: () => router.navigate(`/surveys/new?templateId=${id}`),
  })),
  {
    label: 'Start from scratch',
    subtitle: 'Write your own questions',
    icon: 'add',
    onPress: () => router.navigate('/surveys/new'),
  },
];

function AllSurveys(): ReactElement {
  const result = useLiveQuery(createAllSurveysQuery(useSession()));
  const [isCreating, setIsCreating] = useState(false);

  return (
    <Screen
      title="Surveys"
      scrollable={false}
      footer={<Button label="New survey" icon="add" onPress={() => setIsCreating(true)} />}
    >
      <LiveList
        result={result}
        renderItem={({ item }) => <SurveyCard survey={item} />}
        empty={
          <EmptyState
            icon="poll"
            title="Hear how people really feel"
            message="Ask a few questions that take a minute to answer, with no names attached."
          />
        }
      />
      <ActionSheet
        visible={isCreating}
        title="New survey"
        actions={NEW_SURVEY_ACTIONS}
        onClose={() => setIsCreating(false)}
      />
    </Screen>
  );
}

function TeamResults(): ReactElement | null {
  const results = useTeamResults();
  if (results.length === 0) return null;

  return (
    <View style={styles.team}>
      <SectionHeader title="Your team" />
      <ListGroup>
        {results.map(({ id, surveyId, name, closeDate, scores }) => (
          <ResultRow
            key={id}
            surveyId={surveyId}
            title={`${name}, ${formatDateWithYear(closeDate)}`}
            scores={scores}
          />
        ))}
      </ListGroup>
      <SectionHeader title="Published to everyone" />
    </View>
  );
}

function SharedSurveys(): ReactElement {
  const result = useLiveQuery(createPublishedSurveysQuery(useSession()));

  return (
    <Screen title="Survey results" scrollable={false}>
      <LiveList
        result={result}
        header={<TeamResults />}
        renderItem={({ item }) => <SurveyCard survey={item} />}
        empty={
          <EmptyState
            icon="poll"
            title="Nothing published yet"
            message="When an admin shares a survey’s results, you’ll find them here."
          />
        }
      />
    </Screen>
  );
}

export function SurveysScreen(): ReactElement {
  return useCurrentMember().role === 'admin' ? <AllSurveys /> : <SharedSurveys />;
}

const styles = StyleSheet.create({
  team: { gap: spacing.lg, paddingBottom: spacing.lg },
});
