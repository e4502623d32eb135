export function buildJournalWrite(id, body = {}) {
  const time = "2027-03-01T09:00:00.000Z";
  return {
    kind: "journal",
    id,
    body: {
      revision: 1,
      pain: 2,
      fatigue: 3,
      mood: 6,
      notes: null,
      createdAt: time,
      updatedAt: time,
      ...body,
    },
  };
}
