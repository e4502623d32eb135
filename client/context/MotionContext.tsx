import { createContext, useEffect, useState, type ReactElement, type ReactNode } from "react";
import { AccessibilityInfo } from "react-native";
import { ReducedMotionConfig, ReduceMotion, useReducedMotion } from "react-native-reanimated";

export const MotionContext = createContext<boolean | null>(null);

/** Follows the system's Reduce Motion setting, which Reanimated reads only at launch. */
export function MotionProvider({ children }: { children: ReactNode }): ReactElement {
  const wasReducedAtLaunch = useReducedMotion();
  const [isReduced, setIsReduced] = useState(wasReducedAtLaunch);

  useEffect(() => {
    const subscription = AccessibilityInfo.addEventListener("reduceMotionChanged", setIsReduced);
    return () => subscription.remove();
  }, []);

  return (
    <MotionContext value={isReduced}>
      {isReduced !== wasReducedAtLaunch && (
        <ReducedMotionConfig mode={isReduced ? ReduceMotion.Always : ReduceMotion.Never} />
      )}
      {children}
    </MotionContext>
  );
}
