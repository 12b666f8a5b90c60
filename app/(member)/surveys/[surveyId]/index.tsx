export { SurveyScreen as default } from '@/components/surveys/survey-screen';
