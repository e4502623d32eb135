import { matchesSearch } from "../../lib/search";

test.each([
  ["an empty query", "  ", "Helen Brandt"],
  ["a different case", "HELEN", "Helen Brandt"],
  ["missing accents", "jose muller", "José Müller"],
  ["a letter with a stroke", "lukasz", "Łukasz"],
  ["words in another order", "brandt hel", "Helen Brandt"],
  ["a typographic apostrophe", "o’neill", "Pat O'Neill"],
  ["a hyphen in place of a space", "heel-slide", "Heel Slide"],
  ["Cyrillic", "иван", "Иван"],
])("matches despite %s", (_, query, field) => {
  expect(matchesSearch(query, [field])).toBe(true);
});

test("requires every word of the query", () => {
  expect(matchesSearch("helen weber", ["Helen Brandt"])).toBe(false);
});
