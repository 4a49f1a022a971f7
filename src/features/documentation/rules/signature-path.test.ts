import fc from 'fast-check';

import cases from '../../../../server/testdata/rules/signature-path.json';
import {
  extendStroke,
  formatPath,
  getCanvasScale,
  isSignatureEmpty,
  parsePath,
  startStroke,
  toViewBoxPoint,
} from './signature-path';

const canvasSize = fc.record({
  width: fc.integer({ min: 200, max: 900 }),
  height: fc.integer({ min: 150, max: 600 }),
});
const position = fc.record({
  x: fc.double({ min: -100, max: 1000, noNaN: true }),
  y: fc.double({ min: -100, max: 1000, noNaN: true }),
});

describe('isSignatureEmpty', () => {
  it.each(cases)('matches the server for $name', ({ svgPath, isEmpty }) => {
    expect(isSignatureEmpty(parsePath(svgPath))).toBe(isEmpty);
  });
});

describe('toViewBoxPoint', () => {
  it('gives integers inside the view box for any touch', () => {
    const property = fc.property(canvasSize, position, (canvas, touch) => {
      const { x, y } = toViewBoxPoint(touch, canvas, getCanvasScale(canvas, []));

      return Number.isInteger(x) && Number.isInteger(y) && x >= 0 && x <= 600 && y >= 0 && y <= 300;
    });
    fc.assert(property, { seed: 1 });
  });
});

describe('getCanvasScale', () => {
  it('stays the same while the user draws', () => {
    const property = fc.property(canvasSize, position, (canvas, touch) => {
      const scale = getCanvasScale(canvas, []);

      expect(getCanvasScale(canvas, [[toViewBoxPoint(touch, canvas, scale)]])).toBe(scale);
    });
    fc.assert(property, { seed: 1 });
  });

  it('shrinks a landscape signature to fit a portrait canvas', () => {
    expect(getCanvasScale({ width: 300, height: 300 }, parsePath('M0 150 L600 150'))).toBeCloseTo(0.5);
  });
});

describe('extendStroke', () => {
  it("keeps the path within the server's limit", () => {
    let strokes = startStroke([], { x: 600, y: 300 });
    for (let index = 0; index < 6000; index++)
      strokes = extendStroke(strokes, { x: 500 + (index % 2) * 100, y: 300 });

    expect(formatPath(strokes).length).toBeLessThanOrEqual(50_000);
  });
});
