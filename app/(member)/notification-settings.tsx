export { NotificationSettingsScreen as default } from '@/components/notifications/notification-settings-screen';
