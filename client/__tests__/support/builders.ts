import type { User } from "../../api/generated";

export function buildUser(overrides: Partial<User> = {}): User {
  const isClinician = overrides.role === "clinician";
  return {
    id: isClinician ? "clinician-1" : "patient-1",
    email: isClinician ? "dana@example.com" : "helen@example.com",
    role: "patient",
    displayName: isClinician ? "Dana Okafor" : "Helen Brandt",
    timeZone: "UTC",
    reminderTime: "09:00",
    alertMailEnabled: true,
    disclaimerAcceptedAt: "2027-01-01T09:00:00Z",
    createdAt: "2027-01-01T09:00:00Z",
    ...overrides,
  };
}
