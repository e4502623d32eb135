import { screen } from "@testing-library/react-native";

import { Title } from "../../components/Title";
import { Typography } from "../../constants/theme";
import { setFontScale } from "../support/fontScale";
import { renderScreen } from "../support/render";

test.each([
  [1, false, "title"],
  [1, true, "heading"],
  [2, false, "heading"],
] as const)(
  "at font scale %d with isSmall %s, uses the %s type",
  async (fontScale, isSmall, variant) => {
    setFontScale(fontScale);
    await renderScreen(<Title isSmall={isSmall}>Welcome back</Title>);
    expect(screen.getByRole("heading")).toHaveStyle(Typography[variant]);
  },
);
