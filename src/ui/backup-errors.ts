import type { I18n } from '@lingui/core';
import { msg } from '@lingui/core/macro';

import { BackupError, MAX_BACKUP_SIZE_MB } from '../storage/backup-file';
import { hasStorageErrorReason } from '../storage/storage-error';

/** Names the cause of a failed export, restore or recovery in the learner's words. */
export function describeBackupError(i18n: I18n, error: unknown): string {
  if (hasStorageErrorReason(error, 'diskFull')) {
    return i18n._(msg`Your phone is out of storage space. Free some and try again.`);
  }
  if (!(error instanceof BackupError)) {
    return i18n._(msg`The file couldn’t be read or written. Please try again.`);
  }

  const sizeLimit = i18n.number(MAX_BACKUP_SIZE_MB);
  const location = error.path ?? '';
  switch (error.reason) {
    case 'tooLarge':
      return i18n._(msg`This file is larger than ${sizeLimit} MB, the limit for a backup.`);
    case 'empty':
      return i18n._(msg`This file is empty.`);
    case 'notJson':
      return i18n._(msg`This file is incomplete, or isn’t JSON text in UTF-8.`);
    case 'notBackup':
      return i18n._(msg`This file isn’t a backup from this app.`);
    case 'newerVersion':
      return i18n._(msg`This backup is from a newer version. Update the app to restore it.`);
    case 'invalidData':
      return i18n._(msg`This backup has a damaged entry: ${location}`);
  }
}
