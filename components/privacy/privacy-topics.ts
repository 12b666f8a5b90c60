import type { IconName } from '@/components/ui/icon';
import type { Tone } from '@/constants/theme';
import { ANONYMITY_LIMITS } from '@/domain/surveys/describe-survey';
import { MIN_RESPONSE_COUNT } from '@/domain/surveys/reporting-groups';

interface PrivacySection {
  title: string;
  tone: Tone;
  topics: readonly { icon: IconName; title: string; description: string }[];
}

/** The members' version of the access table in docs/privacy.md. */
export const PRIVACY_SECTIONS: readonly PrivacySection[] = [
  {
    title: 'Who can read what',
    tone: 'success',
    topics: [
      {
        icon: 'lock',
        title: 'Private notes',
        description: 'Only you. Not your manager, and not admins.',
      },
      {
        icon: 'chat-bubble-outline',
        title: 'Feedback and replies',
        description:
          'The sender and the recipient, plus the recipient’s current manager if the sender chose to share it. Admins have no special access.',
      },
      {
        icon: 'account-tree',
        title: 'Your manager',
        description:
          'Admins choose managers, and a new manager can read what was shared with earlier ones. You and your outgoing manager are told. An admin who wants to take over as your manager needs you or another admin to confirm.',
      },
      {
        icon: 'help-outline',
        title: 'Feedback requests',
        description: 'The person who asked and the person asked.',
      },
      {
        icon: 'people-outline',
        title: '1:1 agendas',
        description:
          'The two of you. A new manager never sees earlier notes. Calendar invitations give the other person’s name and the time, never the agenda.',
      },
      {
        icon: 'flag',
        title: 'Goals and check-ins',
        description:
          'You choose for each goal: you and your current manager, or everyone. Its check-ins and reflection have the same readers. Admins have no special access.',
      },
      {
        icon: 'rate-review',
        title: 'Reviews',
        description:
          'Drafts stay on your phone. A submitted review is read by its writer, admins and the person’s current manager. The person it’s about reads it, with the writer’s name, once the cycle closes or their results are shared.',
      },
      {
        icon: 'groups',
        title: 'Anonymous reviews',
        description:
          'Nobody else can see which answers are yours, admins included. They appear together after the close, and only if at least three people submitted.',
      },
      {
        icon: 'tune',
        title: 'Overall ratings',
        description:
          'Admins and your current manager, with any changes and their reasons. You see the final rating with your results.',
      },
      {
        icon: 'timeline',
        title: 'Your timeline',
        description:
          'Each person sees only the parts that they can already read. A review can quote recognition, goals that everyone can see and its writer’s own words, and the quotation stays in it.',
      },
      {
        icon: 'poll',
        title: 'Surveys',
        description: `Answers are stored without your name and deleted at the close. Admins see scores for groups of ${MIN_RESPONSE_COUNT} or more, and the comments, shuffled. A manager sees their team’s scores. Nobody sees who answered. ${ANONYMITY_LIMITS.join(' ')}`,
      },
      {
        icon: 'emoji-events',
        title: 'Recognition and applause',
        description: 'Everyone in your organisation.',
      },
      {
        icon: 'insights',
        title: 'Analytics',
        description:
          'Managers see totals for their team, and admins for the organisation: how much feedback and recognition there was, and how many people were active. Never the words, sender or tone. In a team of one, the totals are that person’s counts. Admins also see how many people in each department, however small, were active or recognised, and for groups of at least 5 roughly what share had a 1:1 scheduled.',
      },
    ],
  },
  {
    title: 'What we collect',
    tone: 'info',
    topics: [
      {
        icon: 'badge',
        title: 'Your profile',
        description:
          'Your name, work e-mail, job title, department, start date, role, manager and photo. Everyone in your organisation can see these. Photos are stored without their location.',
      },
      {
        icon: 'smartphone',
        title: 'Your phone',
        description:
          'A random device ID, the type of phone and a token for notifications. No colleague sees these.',
      },
      {
        icon: 'schedule',
        title: 'When you were last active',
        description: 'Used for the analytics totals, and to e-mail you about a task you haven’t seen.',
      },
      {
        icon: 'history',
        title: 'An audit log',
        description: 'Admins see changes of role, manager and status, data downloads and deletions.',
      },
      {
        icon: 'bug-report',
        title: 'Crash reports',
        description: 'Technical details only, without names, addresses or anything you wrote.',
      },
    ],
  },
];
