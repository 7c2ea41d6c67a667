import { ResultSaver } from './result-saver';
import type { RoundDependencies } from './round-dependencies';
import { RoundPreparer } from './round-preparer';

export interface RoundServices extends RoundDependencies {
  readonly roundPreparer: RoundPreparer;
  readonly resultSaver: ResultSaver;
}

export function createRoundServices(dependencies: RoundDependencies): RoundServices {
  return {
    ...dependencies,
    roundPreparer: new RoundPreparer(dependencies),
    resultSaver: new ResultSaver(dependencies),
  };
}
