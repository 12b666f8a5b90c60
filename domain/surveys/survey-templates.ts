import { addCalendarDays } from '@/domain/dates/calendar-date';

import type { SurveyQuestion } from './survey';
import type { SurveyInput } from './survey-input';

const DEFAULT_OPEN_DAY_COUNT = 7;

export interface SurveyTemplate {
  id: 'engagement' | 'wellbeing' | 'management' | 'change';
  name: string;
  description: string;
  breakdown: SurveyInput['breakdown'];
  questions: SurveyQuestion[];
}

function createQuestions(rows: readonly [SurveyQuestion['kind'], string][]): SurveyQuestion[] {
  return rows.map(([kind, prompt], index) => ({ id: `q${index + 1}`, kind, prompt }));
}

export const ENGAGEMENT_TEMPLATE: SurveyTemplate = {
  id: 'engagement',
  name: 'Engagement pulse',
  description: 'How work feels overall',
  breakdown: 'department',
  questions: createQuestions([
    ['agreement', 'I can see how my work matters to the organisation.'],
    ['agreement', 'Good work gets noticed here.'],
    ['agreement', 'I can raise a concern without it counting against me.'],
    ['agreement', 'I’m learning things that will help my career.'],
    ['agreement', 'I can do my job well within my working hours.'],
    ['recommendation', 'How likely are you to recommend working here to a friend?'],
    ['comment', 'What one change would make working here better?'],
  ]),
};

export const SURVEY_TEMPLATES: readonly SurveyTemplate[] = [
  ENGAGEMENT_TEMPLATE,
  {
    id: 'wellbeing',
    name: 'Wellbeing check',
    description: 'Workload, rest and support',
    breakdown: 'department',
    questions: createQuestions([
      ['agreement', 'I could keep up my current pace for another six months.'],
      ['agreement', 'I can switch off when my working day ends.'],
      ['agreement', 'I have enough time to concentrate without interruption.'],
      ['agreement', 'If I were struggling, I would know who to turn to.'],
      ['comment', 'What takes the most energy out of your week?'],
    ]),
  },
  {
    id: 'management',
    name: 'Team health',
    description: 'Clarity, trust and managers',
    breakdown: 'team',
    questions: createQuestions([
      ['agreement', 'I know what my team’s priorities are this month.'],
      ['agreement', 'My manager gives me feedback that I can use.'],
      ['agreement', 'In my team, it’s safe to admit a mistake.'],
      ['agreement', 'Work is shared fairly in my team.'],
      ['recommendation', 'How likely are you to recommend your team to a colleague?'],
      ['comment', 'What should your team start or stop doing?'],
    ]),
  },
  {
    id: 'change',
    name: 'After a change',
    description: 'How a big change has landed',
    breakdown: 'department',
    questions: createQuestions([
      ['agreement', 'I understand why we made this change.'],
      ['agreement', 'I know what it means for my own work.'],
      ['agreement', 'My questions about it have had honest answers.'],
      ['comment', 'What is still unclear?'],
    ]),
  },
];

export function createSurveyInput(
  source: Partial<Omit<SurveyInput, 'closeDate'>> | undefined,
  today: string,
): SurveyInput {
  return {
    name: source?.name ?? '',
    closeDate: addCalendarDays(today, DEFAULT_OPEN_DAY_COUNT),
    repeat: source?.repeat ?? 'none',
    breakdown: source?.breakdown ?? 'department',
    audienceIds: source?.audienceIds ?? null,
    questions: source?.questions ?? [],
  };
}
