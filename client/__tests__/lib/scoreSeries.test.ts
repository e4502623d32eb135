import { buildScoreSeries } from "../../lib/scoreSeries";

const buildSeries = (samples, range = "month") =>
  buildScoreSeries(samples, ["pain", "effort"], range, "2027-03-28");

test("takes a date's highest pain and its mean effort", () => {
  const { points } = buildSeries([
    { date: "2027-03-10", pain: 8, effort: 3 },
    { date: "2027-03-10", pain: 2, effort: 4 },
  ]);
  expect(points).toEqual([{ date: "2027-03-10", pain: 8, effort: 3.5 }]);
});

test("never treats an absent score as 0", () => {
  const { points } = buildSeries([
    { date: "2027-03-10", pain: null, effort: null },
    { date: "2027-03-11", pain: 0, effort: null },
  ]);
  expect(points).toEqual([{ date: "2027-03-11", pain: 0, effort: null }]);
});

test("keeps the last 28 dates for the month range, oldest first", () => {
  const samples = ["2027-03-28", "2027-03-01", "2027-02-28"].map((date) => ({ date, pain: 1 }));
  expect(buildSeries(samples).points.map(({ date }) => date)).toEqual(["2027-03-01", "2027-03-28"]);
});

test("combines a long history into one point per week", () => {
  const samples = ["2026-03-03", "2026-03-06", "2027-03-27"].map((date, pain) => ({ date, pain }));
  expect(buildSeries(samples, "all")).toMatchObject({
    isWeekly: true,
    points: [
      { date: "2026-03-02", pain: 1 },
      { date: "2027-03-22", pain: 2 },
    ],
  });
});
