import type { Animation, Drawing } from "../api/generated";
import { interpolateFrame, measureBounds, traceShape } from "./figureFrames";

type Frame = Animation["frames"][number];

export interface Size {
  width: number;
  height: number;
}

/** The room that a pose's label takes: its height under the pose, or its width beside it. */
export const POSE_LABEL_SIZE: Size = { width: 72, height: 22 };

function tracePath(shape: Animation["shapes"][number], coordinates: number[]): string {
  const commands: string[] = [];
  traceShape(
    {
      moveTo: (...values) => commands.push(`M${values.join(" ")}`),
      quadTo: (...values) => commands.push(`Q${values.join(" ")}`),
      close: () => commands.push("Z"),
    },
    shape,
    coordinates,
  );
  return commands.join("");
}

/** The start pose and the furthest pose, both cropped to the area that they cover together. */
export function buildPoseDrawings(animation: Animation): { start: Drawing; end: Drawing } {
  const startFrame = interpolateFrame(animation.frames, 0);
  // A cyclic animation ends on its first frame, so its furthest pose is the middle one.
  const endFrame = interpolateFrame(animation.frames, animation.isCyclic ? 0.5 : 1);
  const { x, y, width, height } = measureBounds({ ...animation, frames: [startFrame, endFrame] });

  function buildDrawing({ coordinates, drawOrder }: Frame): Drawing {
    const cropped = coordinates.map((value, index) => value - (index % 2 === 0 ? x : y));
    const shapes = drawOrder
      .flatMap((shapeIndex) => animation.shapes[shapeIndex] ?? [])
      .map((shape) => ({ role: shape.role, shade: shape.shade, path: tracePath(shape, cropped) }));
    return { width, height, shapes };
  }

  return { start: buildDrawing(startFrame), end: buildDrawing(endFrame) };
}

/** Sets two labelled poses side by side or one above the other, whichever draws them larger. */
export function arrangePoses(
  pose: Size,
  area: Size,
  gap: number,
): { isStacked: boolean; poseSize: Size } {
  const getScale = (width: number, height: number): number =>
    Math.max(0, Math.min(width / pose.width, height / pose.height));
  const rowScale = getScale((area.width - gap) / 2, area.height - POSE_LABEL_SIZE.height);
  const stackScale = getScale(area.width - POSE_LABEL_SIZE.width, (area.height - gap) / 2);
  const scale = Math.max(rowScale, stackScale);
  return {
    isStacked: stackScale > rowScale,
    poseSize: { width: pose.width * scale, height: pose.height * scale },
  };
}
