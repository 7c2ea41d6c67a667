import { performAction } from './render-app';

export function setForeground(phone, isForeground) {
  return performAction(() => phone.appLifecycle.setForeground(isForeground));
}

/** Sends the app to the background and brings it back minuteCount minutes later. */
export async function leaveAppAndReturn(phone, minuteCount = 1) {
  await setForeground(phone, false);
  phone.clock.addMinutes(minuteCount);
  await setForeground(phone, true);
}

export function setScreenReaderEnabled(phone, isScreenReaderEnabled) {
  return performAction(() => phone.accessibilitySettings.updateState({ isScreenReaderEnabled }));
}

/** Fails both clips and live speech, for the utterances that isAffected accepts. */
export function failPlayback(phone, isAffected = () => true, fault = 'error') {
  const getFault = (utterance) => (isAffected(utterance) ? fault : null);
  phone.audioPlayer.getFault = getFault;
  phone.speechEngine.getSpeechFault = getFault;
}

export function restorePlayback(phone) {
  failPlayback(phone, () => false);
}
