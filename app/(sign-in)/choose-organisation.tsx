export { ChooseOrganisationScreen as default } from '@/components/sign-in/choose-organisation-screen';
