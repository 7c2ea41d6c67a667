// An init script. Gives headless Chromium an English voice, and records what it is asked to say.
const voice = { voiceURI: 'Samantha', name: 'Samantha', lang: 'en-US', localService: true };
const UTTERANCE_DURATION_MS = 200;

globalThis.spokenUtterances = [];
globalThis.SpeechSynthesisUtterance = class {};
Object.defineProperty(globalThis, 'speechSynthesis', {
  value: {
    getVoices: () => [voice],
    cancel: () => undefined,
    speak(utterance) {
      globalThis.spokenUtterances.push({ text: utterance.text, voiceName: utterance.voice.name });
      utterance.onstart({});
      globalThis.setTimeout(() => utterance.onend({}), UTTERANCE_DURATION_MS);
    },
  },
});
