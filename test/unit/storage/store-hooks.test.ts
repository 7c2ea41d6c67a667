import { act, createElement } from 'react';
import { create } from 'react-test-renderer';

import { StorageContext } from '../../../src/storage/storage-context';
import {
  useActiveRound,
  useBorderProgress,
  useProgress,
  useSetting,
  useVoices,
} from '../../../src/storage/store-hooks';
import {
  BORDER_ID,
  createActiveRound,
  createRound,
  openWithRounds,
  OTHER_BORDER_ID,
  SAMPLE_VOICE,
} from './storage-environment';

globalThis.IS_REACT_ACT_ENVIRONMENT = true;
globalThis.IS_REACT_NATIVE_TEST_ENVIRONMENT = true;

const HOOKS = {
  locale: function useLocale() {
    return useSetting('locale');
  },
  speed: function useSpeed() {
    return useSetting('speed');
  },
  voices: useVoices,
  progress: useProgress,
  border: function useBorder() {
    return useBorderProgress(BORDER_ID);
  },
  otherBorder: function useOtherBorder() {
    return useBorderProgress(OTHER_BORDER_ID);
  },
  activeRound: function useSubscribedActiveRound() {
    return useActiveRound(true);
  },
};

/** Mounts one component per hook, and returns the renders that write causes. */
async function recordRenders(write) {
  const { storage } = await openWithRounds([
    createRound(5),
    createRound(5, { borderId: OTHER_BORDER_ID }),
  ]);
  await storage.updateVoices(() => [SAMPLE_VOICE]);
  const renders = [];
  function HookUser({ name, useValue }) {
    renders.push({ name, value: useValue() });
    return null;
  }
  const users = Object.entries(HOOKS).map(([name, useValue]) =>
    createElement(HookUser, { key: name, name, useValue }),
  );
  await act(async () => create(createElement(StorageContext, { value: storage }, users)));
  renders.length = 0;
  await act(() => write(storage));
  return renders;
}

it.each([
  ['a changed speed', (storage) => storage.updateSettings({ speed: 0.8 }), ['speed']],
  ['a changed locale', (storage) => storage.updateSettings({ locale: 'de' }), ['locale']],
  ['changed voices', (storage) => storage.updateVoices(() => []), ['voices']],
  ['equal voices', (storage) => storage.updateVoices(() => [{ ...SAMPLE_VOICE }]), []],
  ['the active round', (storage) => storage.saveActiveRound(createActiveRound()), ['activeRound']],
  ['a finished round', (storage) => storage.commitRound(createRound()), ['progress', 'border']],
  ['a reset', (storage) => storage.resetProgress(), ['progress', 'border', 'otherBorder']],
])('saving %s renders only the affected hooks', async (_, write, expectedNames) => {
  const renders = await recordRenders(write);

  expect(renders.map((render) => render.name)).toEqual(expectedNames);
});

it('renders the committed border in both progress hooks', async () => {
  const [progress, border] = await recordRenders((storage) => storage.commitRound(createRound()));

  expect(border.value.lastSequenceNumber).toBe(3);
  expect(progress.value.borders[BORDER_ID]).toBe(border.value);
});
