export { PersonScreen as default } from '@/components/directory/person-screen';
