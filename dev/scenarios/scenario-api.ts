export interface ScenarioSelection {
  readonly name: string;
  /** A BCP 47 tag. Defaults to the host's language. */
  readonly language?: string;
  /** Applies in a browser only. Expo Go follows the phone's text size. */
  readonly fontScale?: number;
}

export interface ScenarioDescription {
  /** The accessibility labels to tap, in order, in the selected language. */
  readonly tapLabels: readonly string[];
  /** Text of the console error that the scenario causes on purpose. */
  readonly expectedError?: string;
}

declare global {
  /** Switches scenarios without a reload, for the screenshot capture and the console. */
  var scenarioApi: {
    readonly names: readonly string[];
    readonly describe: (selection: ScenarioSelection) => ScenarioDescription;
    readonly open: (selection: ScenarioSelection) => Promise<void>;
  };
}
