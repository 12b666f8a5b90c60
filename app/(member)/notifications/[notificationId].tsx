export { OpenNotificationScreen as default } from '@/components/notifications/open-notification-screen';
