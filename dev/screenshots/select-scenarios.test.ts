import { selectScenarios } from './select-scenarios';

const features = ['feedback', 'members'].map((featureName) => ({
  featureName,
  scenarios: ['list', 'empty'].map((name) => ({ name, signedInAs: null, route: '/' })),
}));

function listSelectedNames(filters: string[]) {
  return selectScenarios(features, filters).flatMap(({ featureName, scenarios }) =>
    scenarios.map(({ name }) => `${featureName}/${name}`),
  );
}

describe('selectScenarios', () => {
  it('selects every scenario when there is no filter', () => {
    expect(listSelectedNames([])).toHaveLength(4);
  });

  it('selects the scenarios that match any filter', () => {
    expect(listSelectedNames(['feedback/list', 'members'])).toEqual([
      'feedback/list',
      'members/list',
      'members/empty',
    ]);
  });

  it('lists the features when no scenario matches', () => {
    expect(() => listSelectedNames(['reviews'])).toThrow('The features are: feedback, members.');
  });
});
