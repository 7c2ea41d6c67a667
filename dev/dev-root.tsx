import { getLinkingURL, parse } from 'expo-linking';
import { Fragment, useState, useSyncExternalStore } from 'react';
import type { ReactNode } from 'react';

import { Observable } from '../src/services/observable';
import { ThemeProvider } from '../src/ui/theme-provider';
import { launchApp, launchScenario } from './launch-app';
import { describeScenario, SCENARIOS } from './scenarios/all-scenarios';
import type { ScenarioSelection } from './scenarios/scenario-api';
import { ScenarioPicker } from './scenarios/scenario-picker';

const launchedApp = new Observable<{ element: ReactNode; launchCount: number }>({
  element: null,
  launchCount: 0,
});

/** Replaces the running app. A name that is no scenario launches the plain app. */
async function openSelection(selection: ScenarioSelection): Promise<void> {
  const scenario = SCENARIOS[selection.name];
  const element = await (scenario ? launchScenario(scenario, selection) : launchApp());
  launchedApp.setValue({ element, launchCount: launchedApp.getValue().launchCount + 1 });
}

/** Returns null when the URL has no scenario parameter. */
function readUrlSelection(): ScenarioSelection | null {
  const url = getLinkingURL();
  const { scenario, language, fontScale } = (url ? parse(url).queryParams : null) ?? {};
  if (typeof scenario !== 'string') return null;
  return {
    name: scenario,
    language: typeof language === 'string' ? language : undefined,
    fontScale: Number(fontScale) || undefined,
  };
}

const urlSelection = readUrlSelection();
void openSelection(urlSelection ?? { name: '' });

globalThis.scenarioApi = {
  names: Object.keys(SCENARIOS),
  describe: describeScenario,
  open: openSelection,
};

export function DevRoot(): ReactNode {
  const { element, launchCount } = useSyncExternalStore(
    launchedApp.subscribe,
    launchedApp.getValue,
  );
  const [isPickerOpen, setIsPickerOpen] = useState(
    urlSelection !== null && !(urlSelection.name in SCENARIOS),
  );
  return (
    <ThemeProvider>
      <Fragment key={launchCount}>{element}</Fragment>
      <ScenarioPicker
        isOpen={isPickerOpen}
        onOpenChange={setIsPickerOpen}
        onSelect={(name) => void openSelection({ ...urlSelection, name })}
      />
    </ThemeProvider>
  );
}
