import { MotionContext } from "../context/MotionContext";
import { useRequiredContext } from "./useRequiredContext";

export function useIsMotionReduced(): boolean {
  return useRequiredContext(MotionContext, "MotionProvider");
}
