import type { I18n } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { noop } from 'es-toolkit';

import { formatVoice } from '../../src/i18n/labels';
import { createSampleHistory } from '../../test/fakes/sample-history';
import { SAMANTHA } from '../../test/fakes/sample-voices';
import { TODAY } from './sample-progress';
import { prolongSounds } from './scenario';
import type { Scenario, Scenarios } from './scenario';

const route = '/settings';

const BACKUP_PREVIEW: Scenario = {
  route: '/settings/backup',
  createRounds: () => createSampleHistory(24, 1, TODAY),
  setUp: async ({ device, storage }) => {
    device.fileExchange.setTextToPick(await storage.exportBackup(noop));
    await storage.resetProgress();
  },
  taps: [msg`Restore a backup`],
};

function formatPreviewLabel(i18n: I18n): string {
  const voiceName = formatVoice(i18n, { name: SAMANTHA.name, accent: 'US' });
  return i18n._(msg`Preview ${voiceName}`);
}

export const SETTINGS_SCENARIOS: Scenarios = {
  'settings-default': { route },
  'settings-reminder-on': { route, taps: [msg`Daily reminder`] },
  'settings-reminder-denied': {
    route,
    setUp: ({ device }) => (device.reminderScheduler.isPermitted = false),
    taps: [msg`Daily reminder`],
  },
  'settings-reset-confirmation': { route, taps: [msg`Reset progress`] },
  'settings-reset-done': { route, taps: [msg`Reset progress`, msg`Reset`] },
  'settings-language': { route: '/settings/language' },
  'settings-about': { route: '/settings/about' },
  'voices-one-accent': { route: '/settings/voices', voices: [SAMANTHA] },
  'voices-many-accents': { route: '/settings/voices' },
  'voices-preview-playing': {
    route: '/settings/voices',
    setUp: prolongSounds,
    taps: [formatPreviewLabel],
  },
  'voices-add': { route: '/settings/add-voices' },
  'backup-default': { route: '/settings/backup' },
  'backup-preview': BACKUP_PREVIEW,
  'backup-restored': { ...BACKUP_PREVIEW, taps: [msg`Restore a backup`, msg`Restore`] },
  'backup-invalid-file': {
    route: '/settings/backup',
    setUp: ({ device }) => device.fileExchange.setTextToPick('{}'),
    taps: [msg`Restore a backup`],
  },
  'backup-export-failed': {
    route: '/settings/backup',
    setUp: ({ device }) => {
      device.fileExchange.shareJsonFile = () => Promise.reject(new Error('Injected share error'));
    },
    taps: [msg`Export a backup`],
  },
};
