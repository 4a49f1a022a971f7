export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** Integer points in the view box. */
export type Stroke = Point[];

export const VIEW_BOX: Size = { width: 600, height: 300 };

/** A stroke that stays closer than this to its start, on both axes, is a dot. */
const MIN_STROKE_EXTENT = 10;
const MAX_PATH_LENGTH = 50_000;
const MAX_POINT_COUNT = Math.floor(MAX_PATH_LENGTH / 'L600 300 '.length);
/** Closer points add length to the path and no visible detail. */
const MIN_POINT_DISTANCE = 2;

const center: Point = { x: VIEW_BOX.width / 2, y: VIEW_BOX.height / 2 };

export function formatPath(strokes: Stroke[]): string {
  return strokes
    .flatMap((stroke) => stroke.map(({ x, y }, index) => `${index === 0 ? 'M' : 'L'}${x} ${y}`))
    .join(' ');
}

export function parsePath(svgPath: string): Stroke[] {
  return svgPath
    .split('M')
    .slice(1)
    .map((stroke) =>
      [...stroke.matchAll(/(\d+)[ ,]+(\d+)/g)].map(([, x, y]) => ({ x: Number(x), y: Number(y) })),
    );
}

export function isSignatureEmpty(strokes: Stroke[]): boolean {
  return strokes.every((stroke) =>
    stroke.every(
      ({ x, y }) => Math.max(Math.abs(x - stroke[0]!.x), Math.abs(y - stroke[0]!.y)) < MIN_STROKE_EXTENT,
    ),
  );
}

function isPathFull(strokes: Stroke[]): boolean {
  return strokes.reduce((count, stroke) => count + stroke.length, 0) >= MAX_POINT_COUNT - 1;
}

/** The point is stored twice, so that a tap draws a dot, as on an umlaut. */
export function startStroke(strokes: Stroke[], point: Point): Stroke[] {
  return isPathFull(strokes) ? strokes : [...strokes, [point, point]];
}

export function extendStroke(strokes: Stroke[], point: Point): Stroke[] {
  const stroke = strokes.at(-1);
  const last = stroke?.at(-1);
  if (!stroke || !last || isPathFull(strokes)) return strokes;
  if (Math.hypot(point.x - last.x, point.y - last.y) < MIN_POINT_DISTANCE) return strokes;
  return [...strokes.slice(0, -1), [...stroke, point]];
}

/**
 * Canvas points per view box unit. The canvas shows the centre of the view box and fills its own
 * area, unless that would crop what was drawn before a rotation.
 */
export function getCanvasScale(canvas: Size, strokes: Stroke[]): number {
  return strokes.flat().reduce(
    // One unit of tolerance absorbs the rounding of a point on the canvas's edge.
    (scale, { x, y }) =>
      Math.min(
        scale,
        canvas.width / 2 / Math.max(Math.abs(x - center.x) - 1, 1),
        canvas.height / 2 / Math.max(Math.abs(y - center.y) - 1, 1),
      ),
    Math.max(canvas.width / VIEW_BOX.width, canvas.height / VIEW_BOX.height),
  );
}

export function getCanvasViewBox(canvas: Size, scale: number): string {
  const [width, height] = [canvas.width / scale, canvas.height / scale];
  return `${center.x - width / 2} ${center.y - height / 2} ${width} ${height}`;
}

function clamp(value: number, maximum: number): number {
  return Math.min(Math.max(value, 0), maximum);
}

/** A finger that leaves the canvas draws along its edge. */
export function toViewBoxPoint(position: Point, canvas: Size, scale: number): Point {
  const x = center.x + (clamp(position.x, canvas.width) - canvas.width / 2) / scale;
  const y = center.y + (clamp(position.y, canvas.height) - canvas.height / 2) / scale;
  return { x: Math.round(clamp(x, VIEW_BOX.width)), y: Math.round(clamp(y, VIEW_BOX.height)) };
}

/** The smallest rectangle around the strokes. */
export function getBounds(strokes: Stroke[]): Point & Size {
  const xs = strokes.flat().map((point) => point.x);
  const ys = strokes.flat().map((point) => point.y);
  const [x, y] = [Math.min(...xs), Math.min(...ys)];
  return { x, y, width: Math.max(...xs) - x, height: Math.max(...ys) - y };
}
