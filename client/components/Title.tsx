import type { ReactElement } from "react";

import { useHasLargeText } from "../hooks/useFontScale";
import { Text, type TextProps } from "./Text";

interface TitleProps extends Pick<TextProps, "align" | "children"> {
  isSmall?: boolean;
}

/** A screen's main heading. Large text takes the smaller type, so that long words fit on a line. */
export function Title({ isSmall = false, ...textProps }: TitleProps): ReactElement {
  const hasLargeText = useHasLargeText();
  return (
    <Text variant={isSmall || hasLargeText ? "heading" : "title"} role="heading" {...textProps} />
  );
}
