import { catalog } from '../../content/catalog';
import { SIDES } from '../../domain/border';
import type { Border, Side, TonguePosition } from '../../domain/border';

export const CHART_HEIGHT = 140;
export const MARKER_SIZE = 32;
/** How far the drawn area extends beyond the quadrilateral, so that it holds every marker. */
export const MARGIN = MARKER_SIZE / 2 + 2;
// The front edge of the quadrilateral slants: open front vowels are further back.
const FRONT_EDGE_SLANT = 0.36;
/** The marker of a symbol with three characters. */
const WIDE_MARKER_WIDTH = 44;
const MARKER_GAP = 3;
const LANDMARK_CLEARANCE = 27;
/** From the marker's center, so that a short glide still shows a shaft. */
const MIN_ARROW_LENGTH = 34;
const ARROW_TIP_GAP = 10;
const CORNER_LENGTH = 14;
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

export function getMarkerWidth({ ipa }: Border['sounds'][Side]): number {
  return ipa.us.length > 2 ? WIDE_MARKER_WIDTH : MARKER_SIZE;
}

/** Returns both tongue paths, moved apart where their markers would overlap. */
export function layOutPaths(border: Border, width: number): Record<Side, [Point, ...Point[]]> {
  const [startA, glideA] = border.sounds.A.tonguePath;
  const [startB, glideB] = border.sounds.B.tonguePath;
  const offset = subtractPoints(toPoint(startB, width), toPoint(startA, width));
  // Two glides that part ways move toward their own targets, so that the arrows do not cross.
  const glideOffsetX = glideA && glideB ? glideB.backness - glideA.backness : 0;
  const angle = glideOffsetX === 0 ? Math.atan2(offset.y, offset.x) : Math.atan2(0, glideOffsetX);
  const separation = offset.x * Math.cos(angle) + offset.y * Math.sin(angle);
  const meanWidth = (getMarkerWidth(border.sounds.A) + getMarkerWidth(border.sounds.B)) / 2;
  const spacing = MARKER_SIZE + (meanWidth - MARKER_SIZE) * Math.abs(Math.cos(angle)) + MARKER_GAP;
  const overlap = Math.hypot(offset.x, offset.y) < spacing ? spacing - separation : 0;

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

/** Returns SVG path data for the quadrilateral. */
export function createOutlinePath(width: number): string {
  const corners = [
    { backness: 0, openness: 0 },
    { backness: 1, openness: 0 },
    { backness: 1, openness: 1 },
    { backness: 0, openness: 1 },
  ];
  return `${toPathData(corners.map((corner) => toPoint(corner, width)))} Z`;
}

/** Returns SVG path data for the lines that divide the drawn area. They overshoot its edges. */
export function createGridPath(width: number): string {
  const rows = [1 / 3, 2 / 3].map((fraction) =>
    toPathData([0, width].map((x) => ({ x, y: CHART_HEIGHT * fraction }))),
  );
  const column = toPathData(
    [-0.2, 1.2].map((openness) => toPoint({ backness: 0.5, openness }, width)),
  );
  return [...rows, column].join(' ');
}

/** Returns SVG path data for a glide with an arrowhead, or null for a monophthong. */
export function createArrowPath(points: readonly [Point, ...Point[]]): string | null {
  const [start] = points;
  const [previous, target] = points.slice(-2);
  if (!previous || !target) return null;

  // The tip stops short of its target, which the other glide can share.
  const angle = getAngle(previous, target);
  const length = Math.max(MIN_ARROW_LENGTH, getDistance(previous, target) - ARROW_TIP_GAP);
  const tip = movePoint(previous, angle, length);
  const arrowhead = toPathData([
    movePoint(tip, angle - ARROWHEAD_ANGLE, -ARROWHEAD_LENGTH),
    tip,
    movePoint(tip, angle + ARROWHEAD_ANGLE, -ARROWHEAD_LENGTH),
  ]);
  if (previous === start) return `${toPathData([start, tip])} ${arrowhead}`;

  const cornerStart = movePoint(previous, getAngle(previous, start), CORNER_LENGTH);
  const cornerEnd = movePoint(previous, angle, CORNER_LENGTH);
  const corner = `Q${formatPoint(previous)} ${formatPoint(cornerEnd)}`;
  return `${toPathData([start, cornerStart])} ${corner} L${formatPoint(tip)} ${arrowhead}`;
}

function getAngle(from: Point, to: Point): number {
  return Math.atan2(to.y - from.y, to.x - from.x);
}

function subtractPoints(left: Point, right: Point): Point {
  return { x: left.x - right.x, y: left.y - right.y };
}

function movePoint({ x, y }: Point, angle: number, distance: number): Point {
  return { x: x + Math.cos(angle) * distance, y: y + Math.sin(angle) * distance };
}

function toPathData(points: readonly Point[]): string {
  return `M${points.map(formatPoint).join(' L')}`;
}

function formatPoint({ x, y }: Point): string {
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}
