export { SurveysScreen as default } from '@/components/surveys/surveys-screen';
