import { SIDES } from '../../domain/border';
import type { Side, WordPair } from '../../domain/border';

export type PlayOrder = 'pairs' | 'sides';

export interface TrainWord {
  readonly pair: WordPair;
  readonly side: Side;
}

export function getTrainWordKey({ pair, side }: TrainWord): string {
  return `train:${pair.id}:${side}`;
}

export function orderTrainWords(pairs: readonly WordPair[], order: PlayOrder): TrainWord[] {
  return order === 'pairs'
    ? pairs.flatMap((pair) => SIDES.map((side) => ({ pair, side })))
    : SIDES.flatMap((side) => pairs.map((pair) => ({ pair, side })));
}
