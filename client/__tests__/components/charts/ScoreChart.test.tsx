import { act, fireEvent, screen } from "@testing-library/react-native";

import { ScoreChart } from "../../../components/charts/ScoreChart";
import * as scrubGesture from "../../../components/charts/useScrubGesture";
import { renderScreen } from "../../support/render";

const CHART_PROPS = {
  title: "Pain and effort",
  kinds: ["pain", "effort"],
  today: "2027-03-07",
} as const;

test("screen readers get a summary that omits absent scores", async () => {
  await renderScreen(
    <ScoreChart
      {...CHART_PROPS}
      points={[
        { date: "2027-03-01", pain: 6, effort: null },
        { date: "2027-03-03", pain: 7, effort: 5 },
        { date: "2027-03-05", pain: 2 },
      ]}
      markers={[{ date: "2027-03-04", label: "Program updated" }]}
    />,
  );
  expect(screen.getByRole("img")).toHaveAccessibleName(
    "Pain: 6 on 1 Mar, 2 on 5 Mar, lowest 2, highest 7. Effort: 5 on 3 Mar. Program updated on 4 Mar.",
  );
});

test("a chart without scores says when they will appear", async () => {
  await renderScreen(<ScoreChart {...CHART_PROPS} points={[]} />);
  expect(screen.getByText("Scores appear here once they’re logged.")).toBeOnTheScreen();
});

test("the newest program change is labelled once the plot is measured", async () => {
  const points = [
    { date: "2027-03-01", pain: 6 },
    { date: "2027-03-05", pain: 2 },
  ];
  await renderScreen(
    <ScoreChart
      {...CHART_PROPS}
      points={points}
      markers={[{ date: "2027-03-04", label: "Program updated" }]}
    />,
  );
  const [plot] = screen
    .getByRole("img")
    .queryAll((element) => element.props.onLayout !== undefined);
  await fireEvent(plot!, "layout", { nativeEvent: { layout: { width: 300, height: 140 } } });
  expect(screen.getByText("Program updated")).toBeOnTheScreen();
});

test.each([
  [false, "Mon 1 Mar"],
  [true, "Week of 1 Mar"],
])("a selected point (weekly: %s) is headed %s", async (isWeekly, heading) => {
  const useScrubGesture = jest.spyOn(scrubGesture, "useScrubGesture");
  const points = [{ date: "2027-03-01", pain: 6 }];
  await renderScreen(<ScoreChart {...CHART_PROPS} points={points} isWeekly={isWeekly} />);

  await act(async () => useScrubGesture.mock.lastCall[0].onSelectDate("2027-03-01"));

  expect(screen.getByRole("heading", { name: heading })).toBeOnTheScreen();
  expect(screen.getByText("Pain 6")).toBeOnTheScreen();
});
