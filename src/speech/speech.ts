import type { Services } from '../services/services';
import type { AppStorage } from '../storage/storage';
import { ClipCache } from './clip-cache';
import { ContrastChecker } from './contrast-checker';
import { GuardedEngine } from './guarded-engine';
import { VerdictCache } from './verdict-cache';
import { VoiceDiscovery } from './voice-discovery';
import { VoiceRotation } from './voice-rotation';
import { WordPlayer } from './word-player';

export interface Speech {
  readonly discovery: VoiceDiscovery;
  readonly rotation: VoiceRotation;
  readonly clipCache: ClipCache;
  readonly verdictCache: VerdictCache;
  readonly contrastChecker: ContrastChecker;
  readonly player: WordPlayer;
}

export type SpeechServices = Pick<
  Services,
  'speechEngine' | 'audioPlayer' | 'fileStore' | 'clock' | 'random'
>;

export function createSpeech(services: SpeechServices, storage: AppStorage): Speech {
  const discovery = new VoiceDiscovery(services.speechEngine, storage);
  const engine = new GuardedEngine(services, discovery);
  const clipCache = new ClipCache(services.fileStore, engine);
  const verdictCache = new VerdictCache(services.fileStore);
  return {
    discovery,
    rotation: new VoiceRotation(services.random),
    clipCache,
    verdictCache,
    contrastChecker: new ContrastChecker(clipCache, verdictCache, storage),
    player: new WordPlayer(services, engine, clipCache),
  };
}
