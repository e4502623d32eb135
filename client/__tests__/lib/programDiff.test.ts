import { describeChange, diffPrescriptions, formatChange } from "../../lib/programDiff";

const buildDose = (prescriptionKey, overrides = {}) => ({
  prescriptionKey,
  sets: 3,
  reps: 10,
  holdSeconds: 0,
  ...overrides,
});

it("lists added, removed and changed prescriptions by prescriptionKey", () => {
  const changed = buildDose("b", { reps: 12 });
  expect(diffPrescriptions([buildDose("a"), buildDose("b")], [changed, buildDose("c")])).toEqual({
    added: [buildDose("c")],
    removed: [buildDose("a")],
    changed: [{ prescription: changed, changes: [{ field: "reps", from: 10, to: 12 }] }],
  });
});

it("ignores a new order and an explicit default rest", () => {
  const next = [buildDose("b", { restSeconds: 30, note: null }), buildDose("a")];
  expect(diffPrescriptions([buildDose("a"), buildDose("b")], next).changed).toEqual([]);
});

it.each([
  [{ field: "reps", from: 10, to: 12 }, "10 → 12", "Reps 10 → 12"],
  [{ field: "holdSeconds", from: 5, to: 10 }, "hold 5 → 10 s", "Hold 5 → 10 s"],
  [{ field: "bodySide", from: null, to: "each" }, "New side", "Side none → each side"],
])("words %j", (change, expectedShort, expectedLong) => {
  expect([formatChange(change), describeChange(change)]).toEqual([expectedShort, expectedLong]);
});
