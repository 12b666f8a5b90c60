export { ImportScreen as default } from '@/components/roster/import-screen';
