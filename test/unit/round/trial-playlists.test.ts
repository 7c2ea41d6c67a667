import {
  createComparisonPlaylist,
  createQuestionPlaylist,
} from '../../../src/round/trial-playlists';
import { createSampleRound } from '../../fakes/sample-history';

function createTrial(borderId, mode, changes = {}) {
  return { ...createSampleRound({ borderId, mode, correctCount: 0 }).trials[0], ...changes };
}

function listWords(playlist) {
  return playlist.map(({ utterance }) => utterance.text);
}

it('plays the references in their order, and then X', () => {
  const trial = createTrial('kit-fleece', 'ABX', { referenceOrder: 'BA' });
  expect(listWords(createQuestionPlaylist(trial, 1))).toEqual(['sheep', 'ship', 'ship']);
});

it('uses the keywords as the references of a sound trial, so that consonants do not match X', () => {
  const trial = createTrial('foot-goose', 'ABX');
  expect(listWords(createQuestionPlaylist(trial, 1))).toEqual(['put', 'blue', 'foot']);
});

it('compares the target, the chosen word and the target', () => {
  const trial = createTrial('kit-fleece', 'AB');
  expect(listWords(createComparisonPlaylist(trial, 1))).toEqual(['ship', 'sheep', 'ship']);
});

it('compares the stored words of a pair that the catalog no longer has', () => {
  const trial = createTrial('kit-fleece', 'AB', { pairId: 'removed', wordA: 'dip', wordB: 'deep' });
  expect(listWords(createComparisonPlaylist(trial, 1))).toEqual(['dip', 'deep', 'dip']);
});
