import { createSampleRound } from '../../fakes/sample-history';
import { createEnvironment, createJob, SHIP } from '../../support/round-environment';

let environment;
beforeEach(async () => {
  environment = await createEnvironment();
  await environment.speech.clipCache.prepareClip(SHIP, createJob());
  environment.database.setFault('diskFull');
});

function saveRound(correctCount) {
  return environment.resultSaver.saveRound(
    createSampleRound({ borderId: 'kit-fleece', correctCount }),
  );
}

it('saves a round once the freed clip cache has made room', async () => {
  const { fileStore, database, storage } = environment;
  jest.spyOn(fileStore, 'deleteDirectory').mockImplementation(async () => database.setFault(null));
  await saveRound(8);
  expect(storage.getProgress().finishedRoundCount).toBe(1);
});

it('keeps unsaved results with the scores that they will have', async () => {
  await saveRound(8);
  await saveRound(4);
  expect(environment.resultSaver.unsavedResults.getValue()).toMatchObject([
    { isDiskFull: true, result: { scoreChanges: [{ scoreAfter: 80 }] } },
    { isDiskFull: true, result: { scoreChanges: [{ scoreAfter: 60 }] } },
  ]);
});

it('saves an earlier unsaved round with the next one', async () => {
  await saveRound(8);
  environment.database.setFault(null);
  await saveRound(4);
  expect(environment.storage.getProgress().finishedRoundCount).toBe(2);
});

it('has nothing unsaved after a successful retry', async () => {
  await saveRound(8);
  environment.database.setFault(null);
  await environment.resultSaver.retrySave();
  expect(environment.resultSaver.unsavedResults.getValue()).toEqual([]);
});
