import type { Services } from '../services/services';
import type { Speech } from '../speech/speech';
import type { AppStorage } from '../storage/storage';

export interface RoundDependencies {
  readonly services: Pick<
    Services,
    'speechEngine' | 'clock' | 'random' | 'haptics' | 'accessibilitySettings'
  >;
  readonly storage: AppStorage;
  readonly speech: Speech;
}
