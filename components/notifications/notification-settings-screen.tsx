import { openSettings } from 'expo-linking';
import type { ReactElement } from 'react';

import { LiveStatusView } from '@/components/live-queries/live-status-view';
import { ListGroup } from '@/components/ui/list-group';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { SectionHeader } from '@/components/ui/section-header';
import { SwitchRow } from '@/components/ui/switch-row';
import { useCurrentMember } from '@/context/identity-context';
import { NOTIFICATION_CATEGORIES } from '@/domain/notifications/notification-preferences';
import { useNotificationPreferences } from '@/hooks/notifications/use-notification-preferences';
import { usePushPermission } from '@/hooks/notifications/use-push-permission';
import { useIsOnline } from '@/hooks/session/use-session-state';

import { CATEGORY_APPEARANCES } from './categories';
import { PushPrompt } from './push-prompt';

function PermissionStatus(): ReactElement | null {
  const { permission, requestPermission } = usePushPermission();

  if (permission === 'requestable') return <PushPrompt onAccept={requestPermission} />;
  if (permission === 'granted') {
    return <Notice tone="success" icon="notifications-active" message="Alerts are on for this phone." />;
  }
  if (permission === undefined) return null;
  return (
    <Notice
      tone="warning"
      icon="notifications-off"
      title="Alerts are off for this phone"
      message="Allow notifications for Peerlight in your phone’s settings to get them."
      action={{ label: 'Open Settings', onPress: openSettings }}
    />
  );
}

function PreferenceSwitches(): ReactElement {
  const isAdmin = useCurrentMember().role === 'admin';
  const isOnline = useIsOnline();
  const {
    status,
    mutedCategories,
    isDigestEnabled,
    hasUnsentChange,
    setCategoryEnabled,
    setDigestEnabled,
    refresh,
  } = useNotificationPreferences();
  if (status !== 'ready') return <LiveStatusView status={status} onRetry={refresh} />;

  return (
    <>
      <ListGroup>
        {NOTIFICATION_CATEGORIES.map((category) => {
          const { label, description, icon } = CATEGORY_APPEARANCES[category];
          return (
            <SwitchRow
              key={category}
              title={label}
              subtitle={
                category === 'organisation' && isAdmin ? 'Manager changes and deletion requests' : description
              }
              icon={icon}
              value={!mutedCategories.includes(category)}
              onValueChange={(isEnabled) => setCategoryEnabled(category, isEnabled)}
            />
          );
        })}
      </ListGroup>
      <ListGroup>
        <SwitchRow
          title="Morning e-mail"
          subtitle="If alerts can’t reach you, or a task waits three days"
          icon="mail-outline"
          value={isDigestEnabled}
          onValueChange={setDigestEnabled}
        />
      </ListGroup>
      {hasUnsentChange && !isOnline && (
        <Notice inline tone="warning" icon="schedule" message="Your changes apply when you’re back online." />
      )}
      <Notice
        inline
        message="These apply to all your phones and the e-mail. Everything still appears in the app."
      />
    </>
  );
}

export function NotificationSettingsScreen(): ReactElement {
  return (
    <Screen title="Notification settings">
      <PermissionStatus />
      <SectionHeader compact title="Alert me about" />
      <PreferenceSwitches />
    </Screen>
  );
}
