import {
  EMPTY_FILTERS,
  filterExercises,
  sortExercises,
  type ExerciseFilters,
} from "../../lib/exerciseSearch";
import { buildCustomExercise, buildExercise } from "../support/exerciseBuilders";

const EXERCISES = [
  buildExercise({ name: "Straight Leg Raise", otherNames: ["SLR"], muscles: ["quadriceps"] }),
  buildExercise({ name: "Demi-plié", region: "hip", position: "standing", equipment: ["chair"] }),
  buildExercise({ name: "Row", region: "shoulder", position: "seated", equipment: ["band"] }),
  buildCustomExercise(),
];

describe("filterExercises", () => {
  it.each<[string, Partial<ExerciseFilters>, string[]]>([
    ["ignores case and spaces", { query: "  straight LEG " }, ["Straight Leg Raise"]],
    ["ignores accents", { query: "plie" }, ["Demi-plié"]],
    ["searches other names", { query: "slr" }, ["Straight Leg Raise"]],
    ["searches muscles", { query: "quad" }, ["Straight Leg Raise"]],
    ["searches equipment", { query: "band" }, ["Row"]],
    ["filters by region", { region: "hip" }, ["Demi-plié"]],
    ["accepts any chosen position", { positions: ["seated", "standing"] }, ["Demi-plié", "Row"]],
    ["filters by equipment", { equipment: ["chair"] }, ["Demi-plié"]],
    [
      "counts a mat as no equipment",
      { equipment: ["none"], region: "knee" },
      ["Straight Leg Raise"],
    ],
    ["keeps only custom exercises", { isCustomOnly: true }, ["Doorway Stretch"]],
    ["requires every filter to match", { query: "row", region: "knee" }, []],
  ])("%s", (_behavior, filters, expectedNames) => {
    const results = filterExercises(EXERCISES, { ...EMPTY_FILTERS, ...filters });

    expect(results.map(({ name }) => name)).toEqual(expectedNames);
  });
});

describe("sortExercises", () => {
  const sortNames = (names: string[], starredIds: string[] = []) =>
    sortExercises(
      names.map((name) => buildExercise({ name })),
      new Set(starredIds),
    ).map(({ name }) => name);

  it("sorts alphabetically, ignoring case and accents", () => {
    expect(sortNames(["Row", "Élevé", "bridge"])).toEqual(["bridge", "Élevé", "Row"]);
  });

  it("puts starred exercises first, in alphabetical order", () => {
    expect(sortNames(["Squat", "Row", "Bridge"], ["squat", "row"])).toEqual([
      "Row",
      "Squat",
      "Bridge",
    ]);
  });
});
