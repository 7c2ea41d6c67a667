import { BORDER_GROUPS } from '../domain/border';
import type {
  Border,
  Catalog,
  Side,
  Sound,
  TonguePosition,
  Word,
  WordPair,
} from '../domain/border';
import { ACCENTS } from '../domain/voice';
import content from './borders.json';

type BorderRecord = (typeof content.borders)[number];
type PairRecord = (typeof content.wordPairs)[number];
type WordRecord = BorderRecord['keywordA'];

const tonguePaths: Readonly<Record<string, readonly TonguePosition[]>> = content.tonguePaths;

/** vowelSpelling is the word with its target vowel in brackets, such as "sh[ee]p". */
function mapWord({ word, ipa, ukIpa, vowelSpelling }: WordRecord): Word {
  return {
    text: word,
    ipa: { us: ipa, uk: ukIpa },
    vowelRange: [vowelSpelling.indexOf('['), vowelSpelling.indexOf(']') - 1],
  };
}

function mapSound(record: BorderRecord, side: Side): Sound {
  const id = record[`lexicalSet${side}`];
  const [startPosition, ...glidePositions] = tonguePaths[id] ?? [];
  if (!startPosition) throw new Error(`borders.json has no tongue path: lexicalSet=${id}`);
  return {
    id,
    ipa: { us: record[`sound${side}`], uk: record[`ukSound${side}`] },
    cue: record[`cue${side}`],
    tonguePath: [startPosition, ...glidePositions],
    keyword: mapWord(record[`keyword${side}`]),
  };
}

function mapBorder(record: BorderRecord): Border {
  const group = BORDER_GROUPS.find((candidate) => candidate === record.group);
  if (!group) throw new Error(`Unknown group in borders.json: group=${record.group}`);
  const excludedAccents: readonly string[] = record.excludedAccents;
  return {
    id: record.id,
    group,
    displayOrder: record.displayOrder,
    hasMinimalPairs: record.hasMinimalPairs,
    sounds: { A: mapSound(record, 'A'), B: mapSound(record, 'B') },
    excludedAccents: ACCENTS.filter((accent) => excludedAccents.includes(accent)),
    excludedLocales: record.excludedLocales,
  };
}

function mapPairWord(record: PairRecord, side: Side): Word {
  return mapWord({
    word: record[`word${side}`],
    ipa: record[`ipa${side}`],
    ukIpa: record[`ukIpa${side}`],
    vowelSpelling: record[`vowelSpelling${side}`],
  });
}

function mapPair(record: PairRecord): WordPair {
  return {
    id: record.id,
    borderId: record.borderId,
    isCore: record.isCore,
    words: { A: mapPairWord(record, 'A'), B: mapPairWord(record, 'B') },
  };
}

const borders = content.borders
  .map(mapBorder)
  .sort((left, right) => left.displayOrder - right.displayOrder);
const bordersById = new Map(borders.map((border) => [border.id, border]));
// A border's pairs are mapped on first use, so that startup time does not grow with the catalog.
const pairsByBorderId = new Map<string, readonly WordPair[]>();

function findBorder(borderId: string): Border | undefined {
  return bordersById.get(borderId);
}

function getBorder(borderId: string): Border {
  const border = findBorder(borderId);
  if (!border) throw new Error(`Unknown border: borderId=${borderId}`);
  return border;
}

function getPairs(borderId: string): readonly WordPair[] {
  const pairs =
    pairsByBorderId.get(borderId) ??
    content.wordPairs.filter((record) => record.borderId === borderId).map(mapPair);
  pairsByBorderId.set(borderId, pairs);
  return pairs;
}

/** pairId has the form "<borderId>:<wordA>-<wordB>". */
function findPair(pairId: string): WordPair | undefined {
  const [borderId = ''] = pairId.split(':');
  return getPairs(borderId).find((pair) => pair.id === pairId);
}

export const catalog: Catalog = { borders, getBorder, findBorder, findPair, getPairs };
