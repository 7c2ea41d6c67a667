import { createI18n } from '../../src/i18n/create-i18n';
import { resolveLocale } from '../../src/i18n/supported-locales';
import { BORDER_SCENARIOS, CHART_SCENARIOS } from './border-scenarios';
import { HISTORY_SCENARIOS } from './history-scenarios';
import { LAUNCH_SCENARIOS } from './launch-scenarios';
import { MAP_SCENARIOS } from './map-scenarios';
import { QUIZ_SCENARIOS } from './quiz-scenarios';
import { RESULT_SCENARIOS } from './result-scenarios';
import type { Scenarios } from './scenario';
import type { ScenarioDescription, ScenarioSelection } from './scenario-api';
import { SETTINGS_SCENARIOS } from './settings-scenarios';
import { TRAIN_SCENARIOS } from './train-scenarios';

export const SCENARIOS: Scenarios = {
  ...LAUNCH_SCENARIOS,
  ...MAP_SCENARIOS,
  ...BORDER_SCENARIOS,
  ...TRAIN_SCENARIOS,
  ...QUIZ_SCENARIOS,
  ...RESULT_SCENARIOS,
  ...HISTORY_SCENARIOS,
  ...SETTINGS_SCENARIOS,
  ...CHART_SCENARIOS,
};

export function describeScenario({
  name,
  language = 'en',
}: ScenarioSelection): ScenarioDescription {
  const scenario = SCENARIOS[name];
  if (!scenario) throw new Error(`Scenario does not exist: name=${name}`);
  const i18n = createI18n(resolveLocale(language, []));
  const tapLabels = (scenario.taps ?? []).map((label) => {
    if (typeof label === 'string') return label;
    return typeof label === 'function' ? label(i18n) : i18n._(label);
  });
  return { tapLabels, expectedError: scenario.expectedError };
}
