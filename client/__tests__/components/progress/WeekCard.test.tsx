import { screen } from "@testing-library/react-native";

import { WeekCard } from "../../../components/progress/WeekCard";
import { buildFacts, buildSchedule } from "../../support/adherenceFacts";
import { setFontScale } from "../../support/fontScale";
import { renderScreen } from "../../support/render";

test("labels each day of the current week with its state", async () => {
  await renderScreen(<WeekCard facts={buildFacts(["2027-03-01"])} today="2027-03-03" />);

  expect(screen.getAllByRole("img").map((cell) => cell.props["aria-label"].split(": ")[1])).toEqual(
    ["Done", "Rest day", "To do today", "Rest day", "Planned", "Rest day", "Rest day"],
  );
});

test("gives the session count of a twice-daily date that has one session", async () => {
  const facts = buildFacts(["2027-03-01"], [buildSchedule({ sessionsPerDay: 2 })]);
  await renderScreen(<WeekCard facts={facts} today="2027-03-01" />);

  expect(screen.getByLabelText("Monday 1 March 2027: 1 of 2 sessions done")).toBeOnTheScreen();
});

test.each([
  [1, "Wed"],
  [2, "W"],
])("at font scale %d, abbreviates Wednesday as %s", async (fontScale, expected) => {
  setFontScale(fontScale);
  await renderScreen(<WeekCard facts={buildFacts([])} today="2027-03-03" />);

  expect(screen.getByText(expected, { hidden: true })).toBeOnTheScreen();
});
