export function getLastSound(phone) {
  return phone.loudspeaker.sounds.at(-1);
}

export function getPlayedWords(phone) {
  return phone.loudspeaker.sounds.map((sound) => sound.text);
}

export function clearPlayedSounds(phone) {
  phone.loudspeaker.sounds.length = 0;
}

export function getLastVoiceName(phone) {
  const { voiceId } = getLastSound(phone);
  return phone.speechEngine.voices.find((voice) => voice.identifier === voiceId).name;
}
