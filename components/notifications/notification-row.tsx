import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MemberAvatar } from '@/components/directory/member-avatar';
import { Icon } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { radii, spacing } from '@/constants/theme';
import { useSession } from '@/context/session-context';
import { formatTimestamp } from '@/domain/dates/format-date';
import { getDisplayName } from '@/domain/directory/directory-member';
import { describeNotification } from '@/domain/notifications/describe-notification';
import type { Notification } from '@/domain/notifications/notification';
import { CATEGORY_BY_KIND } from '@/domain/notifications/notification-preferences';
import { formatLongMeetingStart } from '@/domain/one-on-ones/format-schedule';
import { useNow } from '@/hooks/dates/use-now';
import { useOptionalMember } from '@/hooks/directory/use-directory';
import { useLiveDocument } from '@/hooks/live-queries/use-live-query';
import { openNotification } from '@/hooks/notifications/open-notification';
import { useTheme } from '@/hooks/use-theme';
import { createCycleQuery } from '@/lib/reviews/review-queries';

import { CATEGORY_APPEARANCES } from './categories';

const AVATAR_SIZE = 44;

interface NotificationRowProps {
  notification: Notification;
  isUnread: boolean;
}

export function NotificationRow({ notification, isUnread }: NotificationRowProps): ReactElement {
  const session = useSession();
  const { colors, tones } = useTheme();
  const { kind, actorId, targetId, meeting, createdAt } = notification;
  const category = CATEGORY_BY_KIND[kind];
  const { label, icon, tone } = CATEGORY_APPEARANCES[category];
  const actor = useOptionalMember(actorId);
  const { document: cycle } = useLiveDocument(
    category === 'reviews' && targetId ? createCycleQuery(session, targetId) : null,
  );
  const sentence = describeNotification(kind, {
    actorName: actor && getDisplayName(actor),
    cycleName: cycle?.name,
    meetingDateText: meeting && formatLongMeetingStart(meeting),
  });
  const time = formatTimestamp(createdAt, useNow());

  return (
    <Touchable
      aria-label={`${isUnread ? 'Unread: ' : ''}${sentence}, ${time}`}
      onPress={() => openNotification(session, notification, 'navigate')}
      style={styles.row}
    >
      {actor ? (
        <View>
          <MemberAvatar member={actor} size={AVATAR_SIZE} />
          <View style={[styles.badge, { backgroundColor: tones[tone].background, borderColor: colors.card }]}>
            <Icon name={icon} size={12} tone={tone} />
          </View>
        </View>
      ) : (
        <IconTile icon={icon} tone={tone} size={AVATAR_SIZE} />
      )}
      <View style={styles.text}>
        <Text variant={isUnread ? 'bodyStrong' : 'body'} style={styles.sentence}>
          {sentence}
        </Text>
        <Text variant="caption" tone="secondary">
          {label} · {time}
        </Text>
      </View>
      <View style={[styles.unreadDot, isUnread && { backgroundColor: colors.brand }]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 14,
  },
  badge: {
    position: 'absolute',
    right: -7,
    bottom: -9,
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radii.pill,
  },
  text: { flex: 1, gap: 2, paddingLeft: 2 },
  // A sentence that starts with a right-to-left name would otherwise take that direction.
  sentence: { writingDirection: 'ltr' },
  unreadDot: { alignSelf: 'center', width: 9, height: 9, borderRadius: radii.pill },
});
