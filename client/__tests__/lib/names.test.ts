import { getFirstName } from "../../lib/names";

it.each([
  ["Helen Brandt", "Helen"],
  ["  Łukasz  ", "Łukasz"],
  ["Mrs. Brandt", "Mrs. Brandt"],
])("getFirstName shortens %j to %j", (displayName, expected) => {
  expect(getFirstName(displayName)).toBe(expected);
});
