import { catalog } from '../../content/catalog';
import { SIDES } from '../../domain/border';
import type { Border, Side, TonguePosition } from '../../domain/border';

export const CHART_HEIGHT = 148;
export const MARKER_SIZE = 36;
const MARGIN = MARKER_SIZE / 2 + 2;
// The front edge of the quadrilateral slants: open front vowels are further back.
const FRONT_EDGE_SLANT = 0.36;
const MARKER_SPACING = MARKER_SIZE + 2;
const LANDMARK_CLEARANCE = 30;
const ARROWHEAD_LENGTH = 8;
const ARROWHEAD_ANGLE = Math.PI / 6;

interface Point {
  readonly x: number;
  readonly y: number;
}

function toPoint({ backness, openness }: TonguePosition, width: number): Point {
  const frontFraction = FRONT_EDGE_SLANT * openness;
  return {
    x: MARGIN + (width - 2 * MARGIN) * (frontFraction + (1 - frontFraction) * backness),
    y: MARGIN + (CHART_HEIGHT - 2 * MARGIN) * openness,
  };
}

function getDistance(from: Point, to: Point): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

/** Returns both tongue paths, moved apart where their markers would overlap. */
export function layOutPaths(border: Border, width: number): Record<Side, [Point, ...Point[]]> {
  const [startA, glideA] = border.sounds.A.tonguePath;
  const [startB, glideB] = border.sounds.B.tonguePath;
  const offset = subtractPoints(toPoint(startB, width), toPoint(startA, width));
  const isOverlapping = Math.hypot(offset.x, offset.y) < MARKER_SPACING;
  // Two glides that part ways move toward their own targets, so that the arrows do not cross.
  const glideOffsetX = glideA && glideB ? glideB.backness - glideA.backness : 0;
  const angle = glideOffsetX === 0 ? Math.atan2(offset.y, offset.x) : Math.atan2(0, glideOffsetX);
  const separation = offset.x * Math.cos(angle) + offset.y * Math.sin(angle);
  const overlap = isOverlapping ? MARKER_SPACING - separation : 0;

  const layOutPath = (side: Side, shift: number): [Point, ...Point[]] => {
    const [start, ...glide] = border.sounds[side].tonguePath;
    const toShiftedPoint = (position: TonguePosition): Point =>
      movePoint(toPoint(position, width), angle, shift);
    return [toShiftedPoint(start), ...glide.map(toShiftedPoint)];
  };
  return { A: layOutPath('A', -overlap / 2), B: layOutPath('B', overlap / 2) };
}

/** Returns the other monophthongs, as landmarks, except where a marker or an arrow passes. */
export function layOutLandmarks(border: Border, width: number): (Point & { symbol: string })[] {
  const paths = layOutPaths(border, width);
  const takenPoints = SIDES.flatMap((side) => samplePath(paths[side]));
  const landmarks = [];
  for (const { ipa, tonguePath } of catalog.borders.flatMap(({ sounds }) => [sounds.A, sounds.B])) {
    const point = toPoint(tonguePath[0], width);
    const isClear = takenPoints.every((taken) => getDistance(taken, point) > LANDMARK_CLEARANCE);
    if (tonguePath.length > 1 || !isClear) continue;
    landmarks.push({ ...point, symbol: ipa.us });
    takenPoints.push(point);
  }
  return landmarks;
}

/** Returns the points of path, and the midpoint of each of its segments. */
function samplePath(path: readonly Point[]): Point[] {
  return path.flatMap((point, index) => {
    const next = path[index + 1] ?? point;
    return [point, { x: (point.x + next.x) / 2, y: (point.y + next.y) / 2 }];
  });
}

/** Returns SVG path data for the quadrilateral and its grid. */
export function createGridPath(width: number): string {
  const createLine = (from: TonguePosition, to: TonguePosition): string =>
    toPathData([toPoint(from, width), toPoint(to, width)]);
  const rows = [0, 1 / 3, 2 / 3, 1].map((openness) =>
    createLine({ backness: 0, openness }, { backness: 1, openness }),
  );
  const columns = [0, 0.5, 1].map((backness) =>
    createLine({ backness, openness: 0 }, { backness, openness: 1 }),
  );
  return [...rows, ...columns].join(' ');
}

/** Returns SVG path data for a glide with an arrowhead, or null for a monophthong. */
export function createArrowPath(points: readonly Point[]): string | null {
  const [previous, tip] = points.slice(-2);
  if (!previous || !tip) return null;
  const backAngle = Math.atan2(previous.y - tip.y, previous.x - tip.x);
  const arrowhead = [
    movePoint(tip, backAngle - ARROWHEAD_ANGLE, ARROWHEAD_LENGTH),
    tip,
    movePoint(tip, backAngle + ARROWHEAD_ANGLE, ARROWHEAD_LENGTH),
  ];
  return `${toPathData(points)} ${toPathData(arrowhead)}`;
}

function subtractPoints(left: Point, right: Point): Point {
  return { x: left.x - right.x, y: left.y - right.y };
}

function movePoint({ x, y }: Point, angle: number, distance: number): Point {
  return { x: x + Math.cos(angle) * distance, y: y + Math.sin(angle) * distance };
}

function toPathData(points: readonly Point[]): string {
  return `M${points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join(' L')}`;
}
