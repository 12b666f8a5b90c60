export { CreateOrganisationScreen as default } from '@/components/organisations/create-organisation-screen';
