import type { Scenario } from './scenario';

export interface FeatureScenarios {
  featureName: string;
  scenarios: readonly Scenario[];
}

/** Keeps the scenarios whose `feature/name` contains one of `filters`; all of them when it is empty. */
export function selectScenarios(
  features: readonly FeatureScenarios[],
  filters: readonly string[],
): FeatureScenarios[] {
  const selectedFeatures = features
    .map(({ featureName, scenarios }) => ({
      featureName,
      scenarios: scenarios.filter(
        ({ name }) =>
          filters.length === 0 || filters.some((filter) => `${featureName}/${name}`.includes(filter)),
      ),
    }))
    .filter(({ scenarios }) => scenarios.length > 0);

  if (selectedFeatures.length === 0) {
    const featureNames = features.map(({ featureName }) => featureName).join(', ');
    throw new Error(`No scenario matches "${filters.join(' ')}". The features are: ${featureNames}.`);
  }
  return selectedFeatures;
}
