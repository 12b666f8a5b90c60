import { countCalendarDays } from '@/domain/dates/calendar-date';

const PROMPT_COUNT = 3;
const ROTATION_START_DATE = '2000-01-03';

const MANAGER_PROMPTS = [
  'What’s going well, and what isn’t?',
  'What’s getting in your way?',
  'What could I do differently to support you?',
  'How is your workload?',
  'What would you like to get better at?',
  'Is anything unclear about our priorities?',
  'Who has helped you recently?',
];

const REPORT_PROMPTS = [
  'A recent win I’d like to share',
  'Something I’m stuck on',
  'What’s one thing I could do better?',
  'What matters most over the next few weeks?',
  'A skill I’d like to build',
  'How my workload feels',
  'What’s coming up that I should know about?',
];

/** Returns a few items to start an agenda with. They differ from one week to the next. */
export function listAgendaPrompts(meetingDate: string, isManager: boolean): string[] {
  const prompts = isManager ? MANAGER_PROMPTS : REPORT_PROMPTS;
  const weekIndex = Math.floor(Math.abs(countCalendarDays(ROTATION_START_DATE, meetingDate)) / 7);
  const firstIndex = (weekIndex * PROMPT_COUNT) % prompts.length;
  return [...prompts, ...prompts].slice(firstIndex, firstIndex + PROMPT_COUNT);
}
