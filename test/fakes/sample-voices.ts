import type { DeviceVoice } from '../../src/domain/voice';

export function createDeviceVoice(name: string, language: string): DeviceVoice {
  return {
    identifier: `com.apple.voice.compact.${language}.${name}`,
    name,
    language,
    quality: 'Default',
    isNetworkRequired: false,
    isInstalled: true,
  };
}

export const SAMANTHA = createDeviceVoice('Samantha', 'en-US');
export const AARON = createDeviceVoice('Aaron', 'en-US');
export const NICKY = createDeviceVoice('Nicky', 'en-US');
export const DANIEL = createDeviceVoice('Daniel', 'en-GB');

export const SAMPLE_VOICES = [
  SAMANTHA,
  AARON,
  NICKY,
  DANIEL,
  createDeviceVoice('Martha', 'en-GB'),
  createDeviceVoice('Karen', 'en-AU'),
  createDeviceVoice('Moira', 'en-IE'),
  createDeviceVoice('Rishi', 'en-IN'),
];
