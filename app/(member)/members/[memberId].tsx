export { MemberScreen as default } from '@/components/members/member-screen';
