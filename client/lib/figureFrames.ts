import type { Animation } from "../api/generated";

type Frame = Animation["frames"][number];
type AnimatedShape = Animation["shapes"][number];

/** The subset of a path builder that `traceShape` calls. */
export interface PathSink {
  moveTo(x: number, y: number): unknown;
  quadTo(controlX: number, controlY: number, x: number, y: number): unknown;
  close(): unknown;
}

/**
 * Maps one repetition (0 is the start pose, 1 the end pose, 2 the start pose again) to the frames'
 * 0..1, slowing down at both poses. A cyclic movement, such as a circle, plays once through at a
 * constant speed.
 */
export function getFrameProgress(repetitionProgress: number, isCyclic: boolean): number {
  "worklet";
  return isCyclic ? repetitionProgress / 2 : (1 - Math.cos(Math.PI * repetitionProgress)) / 2;
}

/** Blends the two frames around `progress`, which is clamped to 0..1. Frames are equally spaced. */
export function interpolateFrame(frames: Frame[], progress: number): Frame {
  "worklet";
  const position = Math.min(Math.max(progress, 0), 1) * (frames.length - 1);
  const previous = frames[Math.floor(position)];
  const next = frames[Math.ceil(position)];
  if (!previous || !next) {
    return { coordinates: [], drawOrder: [] };
  }
  const fraction = position % 1;
  return {
    coordinates: previous.coordinates.map(
      (value, index) => value + ((next.coordinates[index] ?? value) - value) * fraction,
    ),
    drawOrder: fraction < 0.5 ? previous.drawOrder : next.drawOrder,
  };
}

/** Traces a closed quadratic B-spline whose control points are the shape's slice of `coordinates`. */
export function traceShape(sink: PathSink, shape: AnimatedShape, coordinates: number[]): void {
  "worklet";
  const getX = (index: number): number =>
    coordinates[shape.offset + 2 * (index % shape.pointCount)] ?? 0;
  const getY = (index: number): number =>
    coordinates[shape.offset + 2 * (index % shape.pointCount) + 1] ?? 0;

  const lastIndex = shape.pointCount - 1;
  sink.moveTo((getX(lastIndex) + getX(0)) / 2, (getY(lastIndex) + getY(0)) / 2);
  for (let index = 0; index <= lastIndex; index += 1) {
    const x = getX(index);
    const y = getY(index);
    sink.quadTo(x, y, (x + getX(index + 1)) / 2, (y + getY(index + 1)) / 2);
  }
  sink.close();
}

/** Space kept around the shapes, as a fraction of the animation's width. */
const CROP_MARGIN = 0.025;

export interface Bounds {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** The area that the shapes cover in any frame, with a margin, within the animation's own size. */
export function measureBounds({ frames, width, height }: Animation): Bounds {
  const margin = CROP_MARGIN * width;
  function measureAxis(firstIndex: 0 | 1, limit: number): [start: number, length: number] {
    let start = limit;
    let end = 0;
    for (const { coordinates } of frames) {
      for (let index = firstIndex; index < coordinates.length; index += 2) {
        const value = coordinates[index] ?? 0;
        start = Math.min(start, Math.max(0, value - margin));
        end = Math.max(end, Math.min(limit, value + margin));
      }
    }
    return [start, end - start];
  }
  const [x, croppedWidth] = measureAxis(0, width);
  const [y, croppedHeight] = measureAxis(1, height);
  return { x, y, width: croppedWidth, height: croppedHeight };
}
