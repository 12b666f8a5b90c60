import { createCycleInput } from './cycle-templates';
import { mergeCycleInputs } from './merge-cycle-inputs';

const createQuestion = (id, prompt = id) => ({ id, kind: 'rating', prompt });
const base = {
  ...createCycleInput({ name: 'Spring' }, '2027-03-01'),
  questions: [createQuestion('q1'), createQuestion('q2')],
  participantIds: ['a', 'b'],
};
const mergeChanges = (edited, saved) =>
  mergeCycleInputs({ base, edited: { ...base, ...edited }, saved: { ...base, ...saved } });

it('keeps the questions that each admin added', () => {
  const { input } = mergeChanges(
    { questions: [...base.questions, createQuestion('qMine')] },
    { questions: [...base.questions, createQuestion('qTheirs')] },
  );

  expect(input.questions.map(({ id }) => id)).toEqual(['q1', 'q2', 'qMine', 'qTheirs']);
});

it('applies both admins’ additions and removals of participants', () => {
  const { input } = mergeChanges({ participantIds: ['b', 'c'] }, { participantIds: ['a', 'b', 'd'] });

  expect(input.participantIds).toEqual(['b', 'c', 'd']);
});

it('keeps the other admin’s order when the edit left the questions alone', () => {
  const questions = [...base.questions].reverse();

  expect(mergeChanges({ name: 'Summer' }, { questions }).input).toMatchObject({ name: 'Summer', questions });
});

it('keeps an edited question that the other admin removed', () => {
  const edited = createQuestion('q2', 'Reworded');

  const { input } = mergeChanges(
    { questions: [base.questions[0], edited] },
    { questions: [base.questions[0]] },
  );

  expect(input.questions).toEqual([base.questions[0], edited]);
});

it('merges changes to different settings', () => {
  const { input } = mergeChanges(
    { settings: { ...base.settings, hasUpwardReviews: true } },
    { settings: { ...base.settings, nominationLimit: 3 } },
  );

  expect(input.settings).toMatchObject({ hasUpwardReviews: true, nominationLimit: 3 });
});

it.each([
  ['name', { name: 'Mine' }, { name: 'Theirs' }],
  [
    'questions',
    { questions: [createQuestion('q1', 'Mine')] },
    { questions: [createQuestion('q1', 'Theirs')] },
  ],
])('reports a conflict when both changed the same part of %s', (field, edited, saved) => {
  expect(mergeChanges(edited, saved).conflictingFields).toEqual([field]);
});

it('reports a conflict when two valid edits are invalid together', () => {
  expect(mergeChanges({ startDate: '2027-03-10' }, { dueDate: '2027-03-05' }).conflictingFields).toEqual([
    'dueDate',
  ]);
});

it('finds no conflict in a repeated save', () => {
  const edit = { name: 'Summer', questions: [createQuestion('q3')], participantIds: ['c'] };

  expect(mergeChanges(edit, edit)).toEqual({ input: { ...base, ...edit }, conflictingFields: [] });
});
