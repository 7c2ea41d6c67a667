import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';

import { AppRoot } from '../src/app-root';
import { ServicesContext } from '../src/services/services-context';
import { BrowserDialog } from './browser/browser-dialog';
import { createDevDevice } from './create-dev-device';
import { createDevServices } from './create-dev-services';
import { createScenarioServices } from './scenarios/create-scenario-services';
import type { Scenario } from './scenarios/scenario';
import type { ScenarioSelection } from './scenarios/scenario-api';

const routeContext = require.context('../src/app', true, /\.tsx$/);

/** Returns the app on the developer's saved progress. */
export async function launchApp(): Promise<ReactNode> {
  const device = await createDevDevice();
  return (
    <>
      <AppRoot services={await createDevServices(device)} />
      <BrowserDialog dialogs={device.dialogs} />
    </>
  );
}

/** Returns the app on a temporary database, in the state and at the route of scenario. */
export async function launchScenario(
  scenario: Scenario,
  { language, fontScale }: ScenarioSelection,
): Promise<ReactNode> {
  if (scenario.Preview) return <scenario.Preview />;

  const device = await createDevDevice();
  if (language) device.systemSettings.languageTags = [language];
  if (fontScale) device.accessibilitySettings.updateState({ fontScale });
  return (
    <ServicesContext value={await createScenarioServices(scenario, device)}>
      <ExpoRoot context={routeContext} location={scenario.route} />
      <BrowserDialog dialogs={device.dialogs} />
    </ServicesContext>
  );
}
