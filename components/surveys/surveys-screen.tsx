import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LiveList } from '@/components/live-queries/live-list';
import { ActionSheet, type SheetAction } from '@/components/ui/action-sheet';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import type { IconName } from '@/components/ui/icon';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { SectionHeader } from '@/components/ui/section-header';
import { spacing } from '@/constants/theme';
import { useCurrentMember } from '@/context/identity-context';
import { useSession } from '@/context/session-context';
import { formatCalendarDate } from '@/domain/dates/format-date';
import { describeCloseDate } from '@/domain/surveys/describe-survey';
import { SURVEY_TEMPLATES, type SurveyTemplate } from '@/domain/surveys/survey-templates';
import { formatCount } from '@/domain/text/format-count';
import { useToday } from '@/hooks/dates/use-now';
import { useLiveQuery } from '@/hooks/live-queries/use-live-query';
import { useOwnSurveys } from '@/hooks/surveys/use-own-surveys';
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

/** The surveys whose audience includes the member, and their own team's results. */
function OwnSections(): ReactElement {
  const today = useToday();
  const ownSurveys = useOwnSurveys().items;
  const teamResults = useTeamResults();

  return (
    <View style={styles.sections}>
      {ownSurveys.length > 0 && (
        <>
          <SectionHeader compact title="Open now" />
          <ListGroup>
            {ownSurveys.map(({ survey: { id, name, closeDate }, isAnswered }) => (
              <ListRow
                key={id}
                icon={isAnswered ? 'task-alt' : 'edit'}
                iconTone={isAnswered ? 'success' : 'info'}
                title={name}
                subtitle={`${isAnswered ? 'Answered' : 'Anonymous'} · ${describeCloseDate(closeDate, today)}`}
                onPress={() => router.navigate(`/surveys/${id}/answer`)}
              />
            ))}
          </ListGroup>
        </>
      )}
      {teamResults.length > 0 && (
        <>
          <SectionHeader compact title="Your team" />
          <ListGroup>
            {teamResults.map(({ id, surveyId, name, closeDate, scores }) => (
              <ResultRow
                key={id}
                surveyId={surveyId}
                title={`${name}, ${formatCalendarDate(closeDate, today)}`}
                scores={scores}
              />
            ))}
          </ListGroup>
        </>
      )}
      <SectionHeader compact title="Published results" />
    </View>
  );
}

function SharedSurveys(): ReactElement {
  const result = useLiveQuery(createPublishedSurveysQuery(useSession()));

  return (
    <Screen title="Surveys" scrollable={false}>
      <LiveList
        result={result}
        header={<OwnSections />}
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
  sections: { gap: spacing.md, paddingBottom: spacing.md },
});
