import type { DatabaseProvider } from '../src/services/database';
import type { Services } from '../src/services/services';

/** What Expo Go or a browser provides. The fakes supply every other service. */
export interface Host {
  /** The services that draw the interface. Scenarios use them too. */
  readonly interfaceServices: Pick<Services, 'Switch' | 'TimePicker' | 'Chart'> &
    Partial<Pick<Services, 'dialogs' | 'accessibilitySettings'>>;
  /** The services that reach outside the app. Scenarios use the fakes instead. */
  readonly systemServices: Partial<Pick<Services, 'fileExchange' | 'systemSettings'>>;
  readonly createPersistentDatabaseProvider: () => Promise<DatabaseProvider>;
  /** Returns a provider that has no database, and no access to the persistent ones. */
  readonly createTemporaryDatabaseProvider: () => Promise<DatabaseProvider>;
}
