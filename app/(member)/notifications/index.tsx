export { InboxScreen as default } from '@/components/notifications/inbox-screen';
