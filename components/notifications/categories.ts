import type { IconName } from '@/components/ui/icon';
import type { Tone } from '@/constants/theme';
import type { NotificationCategory } from '@/domain/notifications/notification-preferences';

interface CategoryAppearance {
  label: string;
  description: string;
  icon: IconName;
  tone: Tone;
}

export const CATEGORY_APPEARANCES: Record<NotificationCategory, CategoryAppearance> = {
  feedback: {
    label: 'Feedback',
    description: 'New feedback, replies and requests',
    icon: 'chat-bubble',
    tone: 'info',
  },
  recognition: {
    label: 'Recognition',
    description: 'When someone recognises you',
    icon: 'emoji-events',
    tone: 'brand',
  },
  one_on_ones: {
    label: '1:1s',
    description: 'When one is scheduled or moved',
    icon: 'event',
    tone: 'success',
  },
  reviews: {
    label: 'Reviews',
    description: 'New reviews, reminders and results',
    icon: 'assignment',
    tone: 'warning',
  },
  goals: {
    label: 'Goals',
    description: 'After two weeks without a check-in',
    icon: 'flag',
    tone: 'brand',
  },
  surveys: {
    label: 'Surveys',
    description: 'New surveys, reminders and results',
    icon: 'poll',
    tone: 'info',
  },
  organisation: {
    label: 'Organisation',
    description: 'When your manager changes',
    icon: 'groups',
    tone: 'neutral',
  },
};
