export { ManagerChangesScreen as default } from '@/components/members/manager-changes-screen';
