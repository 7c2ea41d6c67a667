import { router } from 'expo-router';
import { fireEvent, screen } from 'expo-router/testing-library';
import fc from 'fast-check';

import {
  failPlayback,
  restorePlayback,
  setForeground,
  setScreenReaderEnabled,
} from './device-events';
import { navigateBack, respondToDialog, toggleSwitch, waitForNextTrial } from './learner-actions';
import { advanceTime, performAction, restartApp } from './render-app';
import { getAnswerButtons, getLabel, queryButtonsByLabel, querySwitches } from './screen-queries';

const SPEECH_FAULTS = ['error', 'noCallback', 'instant', 'repeatedStart'];
const SYNTHESIS_FAULTS = ['error', 'noCallback', 'emptyFile', 'truncatedFile'];

function createEventArbitrary(weight, type, valueArbitrary = fc.constant(null)) {
  return { weight, arbitrary: fc.record({ type: fc.constant(type), value: valueArbitrary }) };
}

const controlIndexArbitrary = fc.noBias(fc.nat(999));

export const eventArbitrary = fc.oneof(
  createEventArbitrary(12, 'tap', controlIndexArbitrary),
  createEventArbitrary(8, 'continueRound'),
  createEventArbitrary(5, 'wait', fc.constantFrom(300, 1300, 6000)),
  createEventArbitrary(2, 'navigateBack'),
  createEventArbitrary(2, 'background', fc.constantFrom(0, 2000)),
  createEventArbitrary(2, 'interrupt'),
  createEventArbitrary(1, 'failPlayback', fc.constantFrom(...SPEECH_FAULTS)),
  createEventArbitrary(1, 'failSynthesis', fc.constantFrom(...SYNTHESIS_FAULTS)),
  createEventArbitrary(2, 'clearFaults'),
  createEventArbitrary(1, 'purgeCache'),
  createEventArbitrary(1, 'setScreenReader', fc.boolean()),
  createEventArbitrary(1, 'restart'),
  createEventArbitrary(1, 'addMinutes', fc.constantFrom(-1440, -60, 10, 31, 1440)),
  createEventArbitrary(1, 'setUtcOffset', fc.constantFrom(-720, -60, 60, 840)),
);

const EVENT_HANDLERS = {
  tap: tapControl,
  continueRound,
  wait: (_phone, durationMs) => advanceTime(durationMs),
  navigateBack: (phone) => (isDialogOpen(phone) ? respondToDialog(phone, false) : leaveScreen()),
  background: async (phone, durationMs) => {
    await setForeground(phone, false);
    await advanceTime(durationMs);
    await setForeground(phone, true);
  },
  interrupt: (phone) => performAction(() => phone.loudspeaker.interrupt()),
  failPlayback: (phone, fault) => failPlayback(phone, () => true, fault),
  failSynthesis: (phone, fault) => (phone.speechEngine.getSynthesisFault = () => fault),
  clearFaults,
  purgeCache: (phone) => phone.fileStore.files.clear(),
  setScreenReader: setScreenReaderEnabled,
  restart: (phone) => {
    phone.dialogs.openDialog.setValue(null);
    return restartApp(phone);
  },
  addMinutes: (phone, minuteCount) => phone.clock.addMinutes(minuteCount),
  setUtcOffset: (phone, offsetMinutes) => (phone.clock.utcOffsetMinutes = offsetMinutes),
};

export function applyEvent(phone, { type, value }) {
  return EVENT_HANDLERS[type](phone, value);
}

export function clearFaults(phone) {
  restorePlayback(phone);
  phone.speechEngine.getSynthesisFault = () => null;
}

export function isDialogOpen(phone) {
  return phone.dialogs.openDialog.getValue() !== null;
}

export async function leaveScreen() {
  if (router.canGoBack()) await navigateBack();
}

/** Presses a control that moves a round forward, if there is one, and waits for the next trial. */
export async function continueRound(phone) {
  if (isDialogOpen(phone)) await respondToDialog(phone, false);
  const [button] = [
    ...queryButtonsByLabel(/^(Resume|Try again|Continue|Next)$/),
    ...getAnswerButtons(),
  ];
  if (button) await performAction(() => fireEvent.press(button));
  await waitForNextTrial();
}

function tapControl(phone, controlIndex) {
  if (isDialogOpen(phone)) return respondToDialog(phone, controlIndex % 2 === 0);
  const switches = querySwitches();
  const touchables = screen
    .queryAllByRole(/^(button|radio|switch|tab)$/, { disabled: false })
    // The queries of the other events use the English labels, so the language stays unchanged.
    .filter((control) => !getLabel(control).startsWith('Language,'));
  const controls = [...new Set([...touchables, ...switches])];
  const control = controls[controlIndex % controls.length];
  if (!control) return;
  return switches.includes(control)
    ? toggleSwitch(getLabel(control))
    : performAction(() => fireEvent.press(control));
}
