import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RuleList } from '@/components/reviews/rule-list';
import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { Notice } from '@/components/ui/notice';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { spacing } from '@/constants/theme';
import {
  ANONYMITY_LIMITS,
  describeCloseDate,
  describeSurveyVisibility,
} from '@/domain/surveys/describe-survey';
import type { Survey, SurveyQuestion } from '@/domain/surveys/survey';
import { MAX_COMMENT_LENGTH } from '@/domain/surveys/survey-input';
import { formatCount } from '@/domain/text/format-count';
import { useToday } from '@/hooks/dates/use-now';
import { useAnswerForm } from '@/hooks/surveys/use-answer-form';

import { PromiseCard } from './promise-card';
import { AgreementOptions, RecommendationOptions } from './scale-options';

interface IntroductionProps {
  survey: Survey;
  hasDraft: boolean;
  onStart: () => void;
}

function Introduction({ survey, hasDraft, onStart }: IntroductionProps): ReactElement {
  const { name, questions, closeDate, breakdown, previousPromise } = survey;
  const today = useToday();

  return (
    <Screen
      title={name}
      subtitle={`${formatCount(questions.length, 'question')} · ${describeCloseDate(closeDate, today)}`}
      footer={<Button label={hasDraft ? 'Continue' : 'Start'} onPress={onStart} />}
    >
      {previousPromise !== null && (
        <PromiseCard title="What we promised last time" promise={previousPromise} />
      )}
      <RuleList icon="lock" title="Who will see what" rules={describeSurveyVisibility(breakdown)} />
      <RuleList icon="info-outline" title="What anonymity can’t hide" rules={ANONYMITY_LIMITS} />
    </Screen>
  );
}

interface AnswerFieldProps {
  question: SurveyQuestion;
  value: number | string | undefined;
  isValid: boolean;
  onChange: (answer: number | string) => void;
}

function AnswerField({ question: { kind, prompt }, isValid, ...field }: AnswerFieldProps): ReactElement {
  if (kind === 'agreement') return <AgreementOptions label={prompt} {...field} />;
  if (kind === 'recommendation') return <RecommendationOptions label={prompt} {...field} />;
  return (
    <>
      <TextField
        label="Your comment (optional)"
        placeholder="Write a few words, or leave it blank."
        multiline
        characterLimit={MAX_COMMENT_LENGTH}
        value={String(field.value ?? '')}
        onChangeText={field.onChange}
        error={isValid ? undefined : 'That’s too long. Shorten it to continue.'}
      />
      <Notice
        inline
        icon="lock"
        message="Admins read this word for word. Leave out anything that identifies you."
      />
    </>
  );
}

export function AnswerForm({ survey }: { survey: Survey }): ReactElement {
  const { name, questions } = survey;
  const { answers, hasDraft, setAnswer, isValidAnswer, send } = useAnswerForm(survey);
  const [index, setIndex] = useState(-1);
  const [isConfirming, setIsConfirming] = useState(false);
  const question = questions[index];

  function startAnswering(): void {
    const resumeIndex = questions.findIndex((item) => !(item.id in answers) || !isValidAnswer(item));
    setIndex(resumeIndex === -1 ? questions.length - 1 : resumeIndex);
  }

  if (!question) return <Introduction survey={survey} hasDraft={hasDraft} onStart={startAnswering} />;

  const isLast = index === questions.length - 1;
  const position = `Question ${index + 1} of ${questions.length}`;
  return (
    <Screen
      // A new screen for each question starts at the top, with the keyboard closed.
      key={question.id}
      title={name}
      subtitle={position}
      footer={
        <View style={styles.buttons}>
          <Button
            label="Previous"
            variant="secondary"
            onPress={() => setIndex(index - 1)}
            style={styles.button}
          />
          <Button
            label={isLast ? 'Finish' : 'Next'}
            disabled={!isValidAnswer(question)}
            onPress={() => (isLast ? setIsConfirming(true) : setIndex(index + 1))}
            style={styles.button}
          />
        </View>
      }
    >
      <ProgressBar label={position} progress={(index + 1) / questions.length} />
      <Text role="heading" variant="title" userContent style={styles.prompt}>
        {question.prompt}
      </Text>
      <AnswerField
        question={question}
        value={answers[question.id]}
        isValid={isValidAnswer(question)}
        onChange={(answer) => setAnswer(question, answer)}
      />
      <ConfirmSheet
        visible={isConfirming}
        title="Send your answers?"
        message="They’re stored without your name, so you can’t read or change them afterwards."
        confirmLabel="Send answers"
        onConfirm={send}
        onClose={() => setIsConfirming(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  prompt: { marginVertical: spacing.md },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, minWidth: '48%', paddingHorizontal: spacing.sm },
});
