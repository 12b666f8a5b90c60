export { AnswerScreen as default } from '@/components/surveys/answer-screen';
