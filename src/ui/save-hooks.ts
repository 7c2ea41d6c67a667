import { useLingui } from '@lingui/react/macro';
import { useCallback } from 'react';

import type { Settings } from '../domain/settings';
import type { Voice } from '../domain/voice';
import { useStorage } from '../storage/storage-context';
import { hasStorageErrorReason } from '../storage/storage-error';
import { useShowToast } from './toast';

/** Returns a rejection handler that tells the learner that a change was not saved, and why. */
export function useReportSaveError(): (error: unknown) => void {
  const { t } = useLingui();
  const showToast = useShowToast();
  return useCallback(
    (error) => {
      showToast(
        hasStorageErrorReason(error, 'diskFull')
          ? t`Not saved: your phone is out of storage space.`
          : t`That change couldn’t be saved. Please try again.`,
      );
    },
    [showToast, t],
  );
}

/** The returned function reports a failure to the learner, and never rejects. */
export function useUpdateSettings(): (changes: Partial<Settings>) => Promise<void> {
  const storage = useStorage();
  const reportSaveError = useReportSaveError();
  return useCallback(
    (changes) => storage.updateSettings(changes).catch(reportSaveError),
    [storage, reportSaveError],
  );
}

export function useSetVoiceEnabled(): (voice: Voice, isEnabled: boolean) => Promise<void> {
  const storage = useStorage();
  const reportSaveError = useReportSaveError();
  return ({ talkerId }, isEnabled) =>
    storage
      .updateVoices((voices) =>
        voices.map((voice) => (voice.talkerId === talkerId ? { ...voice, isEnabled } : voice)),
      )
      .catch(reportSaveError);
}
