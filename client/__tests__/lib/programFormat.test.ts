import { formatEstimate } from "../../lib/programFormat";

it.each([
  [89, "about 89 min"],
  [90, "about 1.5 hours"],
  [125, "about 2 hours"],
])("formats an estimate of %i minutes as %s", (minutes, expected) => {
  expect(formatEstimate(minutes)).toBe(expected);
});
