import fc from 'fast-check';

import { buildCheckInChange, buildEdit, buildGoal, buildKeyResult } from '@/tests/support/goal-samples';

import { applyCheckIn, applyEdit, assertEditApplies, getCheckInTime } from './apply-goal-change';
import { goalStatusSchema } from './goal';
import { getGoalFields } from './merge-goal-fields';

const goal = buildGoal({ keyResults: [buildKeyResult(), buildKeyResult({ id: 'crashes' })] });
const [bugKeyResult, crashKeyResult] = getGoalFields(goal).keyResults;
const listValues = ({ keyResults }) => keyResults.map(({ currentValue }) => currentValue);
const matchRefusal = (reasonCode) => expect.objectContaining({ reasonCode });

describe('applyCheckIn', () => {
  const newerGoal = applyCheckIn(
    goal,
    buildCheckInChange(goal, 200, { status: 'at_risk', values: { bugs: 4 } }),
  );
  const lateChange = buildCheckInChange(goal, 100, { status: 'on_track', values: { bugs: 8, crashes: 2 } });

  it('keeps the status of a newer check-in', () => {
    expect(applyCheckIn(newerGoal, lateChange)).toMatchObject({
      checkInStatus: 'at_risk',
      checkedInAt: 200,
      activeAt: 200,
    });
  });

  it('takes from a late check-in only the values that no newer one set', () => {
    expect(listValues(applyCheckIn(newerGoal, lateChange))).toEqual([4, 2]);
  });

  it('gives the same goal for any order of delivery, with repeats', () => {
    const checkInArbitrary = fc.record({
      status: fc.constantFrom(...goalStatusSchema.options),
      values: fc.dictionary(fc.constantFrom('bugs', 'crashes', 'removed'), fc.nat(10)),
    });
    const deliveriesArbitrary = fc.array(checkInArbitrary, { maxLength: 6 }).chain((checkIns) => {
      const changes = checkIns.map((checkIn, index) => buildCheckInChange(goal, index + 1, checkIn));
      const repeated = [...changes, ...changes];
      return fc.tuple(fc.constant(changes), fc.shuffledSubarray(repeated, { minLength: repeated.length }));
    });

    fc.assert(
      fc.property(deliveriesArbitrary, ([changes, deliveries]) => {
        expect(deliveries.reduce(applyCheckIn, goal)).toEqual(changes.reduce(applyCheckIn, goal));
      }),
      { seed: 20270110, numRuns: 500 },
    );
  });

  it('follows a check-in from a phone whose clock is ahead', () => {
    expect(getCheckInTime(newerGoal, 150)).toBe(201);
  });
});

describe('applyEdit', () => {
  it('keeps another phone’s change to a different field', () => {
    const editedGoal = applyEdit(
      { ...goal, dueDate: '2099-06-30' },
      'edit',
      buildEdit(goal, { title: 'New' }),
    );

    expect(editedGoal).toMatchObject({ title: 'New', dueDate: '2099-06-30' });
  });

  it('merges key results that two phones added and removed', () => {
    const firstGoal = applyEdit(
      goal,
      'first',
      buildEdit(goal, { keyResults: [bugKeyResult, crashKeyResult, { ...bugKeyResult, id: 'a' }] }),
    );

    const secondGoal = applyEdit(
      firstGoal,
      'second',
      buildEdit(goal, { keyResults: [bugKeyResult, { ...bugKeyResult, id: 'b' }] }),
    );

    expect(secondGoal.keyResults.map(({ id }) => id)).toEqual(['bugs', 'a', 'b']);
  });

  it('does not repeat an edit that another has since undone', () => {
    const edit = buildEdit(goal, { title: 'New' });
    const revertedGoal = { ...applyEdit(goal, 'edit', edit), title: goal.title };

    expect(applyEdit(revertedGoal, 'edit', edit).title).toBe(goal.title);
  });

  it('moves a value to a new start only before its first check-in', () => {
    const checkedGoal = applyCheckIn(goal, buildCheckInChange(goal, 1, { values: { bugs: 7 } }));
    const keyResults = [bugKeyResult, crashKeyResult].map((keyResult) => ({ ...keyResult, startValue: 20 }));

    expect(listValues(applyEdit(checkedGoal, 'edit', buildEdit(goal, { keyResults })))).toEqual([7, 20]);
  });

  it('does not count a number as done when its key result changes kind', () => {
    const checkedGoal = applyCheckIn(goal, buildCheckInChange(goal, 1, { values: { bugs: 7 } }));
    const keyResults = [{ ...bugKeyResult, kind: 'binary', startValue: 0, targetValue: 1 }];

    expect(listValues(applyEdit(checkedGoal, 'edit', buildEdit(goal, { keyResults })))).toEqual([0]);
  });

  it('restarts the wait for a check-in when it reopens a goal', () => {
    const endedGoal = buildGoal({ outcome: 'dropped', endedAt: 5 });
    const edit = buildEdit(endedGoal, { outcome: null });

    expect(applyEdit(endedGoal, 'edit', edit)).toMatchObject({ endedAt: null, activeAt: edit.changedAt });
  });
});

describe('assertEditApplies', () => {
  it('refuses to overwrite another phone’s text', () => {
    expect(() => assertEditApplies({ ...goal, title: 'Theirs' }, buildEdit(goal, { title: 'Mine' }))).toThrow(
      matchRefusal('goal_edit_conflict'),
    );
  });

  it('accepts the same change from both phones', () => {
    expect(() =>
      assertEditApplies({ ...goal, title: 'Same' }, buildEdit(goal, { title: 'Same' })),
    ).not.toThrow();
  });

  it('refuses a merge with more than five key results', () => {
    const addKeyResults = (ids) =>
      buildEdit(goal, {
        keyResults: [bugKeyResult, crashKeyResult, ...ids.map((id) => ({ ...bugKeyResult, id }))],
      });
    const firstGoal = applyEdit(goal, 'first', addKeyResults(['a', 'b']));

    expect(() => assertEditApplies(firstGoal, addKeyResults(['c', 'd']))).toThrow(
      matchRefusal('key_result_limit_reached'),
    );
  });
});
