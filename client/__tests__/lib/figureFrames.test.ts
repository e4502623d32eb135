import {
  getFrameProgress,
  interpolateFrame,
  measureBounds,
  traceShape,
} from "../../lib/figureFrames";
import { ANIMATION } from "../support/exerciseBuilders";

const FRAMES = [
  { coordinates: [0, 0], drawOrder: [0, 1] },
  { coordinates: [10, 100], drawOrder: [1, 0] },
  { coordinates: [30, 100], drawOrder: [1, 0] },
];

describe("getFrameProgress", () => {
  const REPETITION = [0, 0.5, 1, 1.5, 2];

  it("plays a reversing movement forwards and then backwards", () => {
    const expected = [0, 0.5, 1, 0.5, 0].map((value) => expect.closeTo(value));
    expect(REPETITION.map((value) => getFrameProgress(value, false))).toEqual(expected);
  });

  it("starts a reversing movement slowly", () => {
    expect(getFrameProgress(0.1, false)).toBeLessThan(0.05);
  });

  it("plays a cyclic movement once through in each repetition", () => {
    const expected = [0, 0.25, 0.5, 0.75, 1];
    expect(REPETITION.map((value) => getFrameProgress(value, true))).toEqual(expected);
  });
});

describe("interpolateFrame", () => {
  it.each([
    [0, [0, 0]],
    [0.25, [5, 50]],
    [0.75, [20, 100]],
    [1, [30, 100]],
    [-0.5, [0, 0]],
    [1.5, [30, 100]],
  ])("blends the coordinates at progress %d", (progress, expected) => {
    expect(interpolateFrame(FRAMES, progress).coordinates).toEqual(expected);
  });

  it("takes the draw order of the nearest frame", () => {
    expect(interpolateFrame(FRAMES, 0.2).drawOrder).toEqual([0, 1]);
    expect(interpolateFrame(FRAMES, 0.3).drawOrder).toEqual([1, 0]);
  });
});

describe("measureBounds", () => {
  const measureFrames = (...frames: number[][]) =>
    measureBounds({
      ...ANIMATION,
      frames: frames.map((coordinates) => ({ coordinates, drawOrder: [] })),
    });

  it("covers every frame, with a margin", () => {
    expect(measureFrames([100, 500, 300, 600], [100, 400, 300, 600])).toEqual({
      x: 76,
      y: 376,
      width: 248,
      height: 248,
    });
  });

  it("keeps the crop of a zoomed figure", () => {
    expect(measureFrames([-500, -500, 2000, 2000])).toEqual({
      x: 0,
      y: 0,
      width: 960,
      height: 720,
    });
  });
});

describe("traceShape", () => {
  it("closes a curve through the midpoints of the shape's own control points", () => {
    const sink = { moveTo: jest.fn(), quadTo: jest.fn(), close: jest.fn() };

    traceShape(sink, { role: "top", shade: 0, offset: 2, pointCount: 3 }, [9, 9, 0, 0, 8, 0, 8, 4]);

    expect(sink.moveTo.mock.calls).toEqual([[4, 2]]);
    expect(sink.quadTo.mock.calls).toEqual([
      [0, 0, 4, 0],
      [8, 0, 8, 2],
      [8, 4, 4, 2],
    ]);
    expect(sink.close).toHaveBeenCalledTimes(1);
  });
});
