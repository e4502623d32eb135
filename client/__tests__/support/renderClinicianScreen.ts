import { buildUser } from "./builders";
import { SUNDAY_NOON } from "./clinicianBuilders";
import { renderScreen } from "./render";

beforeEach(() => {
  jest.spyOn(Date, "now").mockReturnValue(Date.parse(SUNDAY_NOON));
});

export function renderClinicianScreen(...[screen, options]: Parameters<typeof renderScreen>) {
  const user = buildUser({
    id: "clinician-1",
    role: "clinician",
    displayName: "Dana Okafor",
    timeZone: "UTC",
  });
  return renderScreen(screen, { user, ...options });
}
