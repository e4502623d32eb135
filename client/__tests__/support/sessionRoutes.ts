import { mockApi } from "./mockApi";

export const LINK = {
  id: "link-1",
  clinicianId: "clinician-1",
  clinicianName: "Dana Okafor",
  createdAt: "2027-02-01T09:00:00Z",
};

function mockSaveRoute(urlPattern, buildResponse) {
  mockApi
    .onPut(urlPattern)
    .reply(({ url, data }) => [
      200,
      buildResponse({ id: url.split("/").at(-1), ...JSON.parse(data) }),
    ]);
}

/** Accepts every queued write of `user`. */
export function mockRecordRoutes(user, { clinicianNotified = true } = {}) {
  mockSaveRoute(/\/sessions\//, (session) => ({ ...session, patientId: user.id, logs: [] }));
  mockSaveRoute(/\/logs\//, (log) => ({ log, clinicianNotified }));
  mockSaveRoute(/\/journal\//, (entry) => ({ entry, clinicianNotified }));
}

export function mockPatientRoutes({ link = LINK, program = null, sessions = [] } = {}) {
  const schedules = program ? [{ ...program, programId: program.id, effectiveTo: null }] : [];
  mockApi.onGet(/\/me\/link$/).reply(200, { link });
  mockApi.onGet(/\/program$/).reply(200, { program });
  mockApi.onGet(/\/progress$/).reply(200, { schedules, sessions });
}

/** The bodies of the PUT requests whose URL matches `urlPattern`. */
export function listSavedBodies(urlPattern) {
  return mockApi.history.put
    .filter(({ url }) => urlPattern.test(url))
    .map(({ data }) => JSON.parse(data));
}
