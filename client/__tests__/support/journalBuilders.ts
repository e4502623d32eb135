export function buildJournalEntry(overrides = {}) {
  return {
    id: "entry-1",
    revision: 1,
    pain: 3,
    fatigue: 4,
    mood: 7,
    notes: "Stiff after the walk",
    createdAt: "2027-03-05T08:00:00.000Z",
    updatedAt: "2027-03-05T08:00:00.000Z",
    ...overrides,
  };
}
