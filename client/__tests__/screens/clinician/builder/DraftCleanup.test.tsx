import { waitFor } from "@testing-library/react-native";

import { EMPTY_PROGRAM_VALUES } from "../../../../lib/programForm";
import { DraftCleanup } from "../../../../screens/clinician/builder/DraftCleanup";
import { getDraftKey, readDraft, writeDraft } from "../../../../services/programDrafts";
import { buildUser } from "../../../support/builders";
import { buildPatientOverview } from "../../../support/clinicianBuilders";
import { mockApi } from "../../../support/mockApi";
import { renderScreen } from "../../../support/render";

it("removes only this clinician's drafts for former patients", async () => {
  const draft = { values: EMPTY_PROGRAM_VALUES, base: null };
  const keys = [
    getDraftKey("clinician-1", "former-patient", "new"),
    getDraftKey("clinician-1", "patient-1", "new"),
    getDraftKey("clinician-2", "former-patient", "new"),
  ];
  await Promise.all(keys.map((key) => writeDraft(key, draft)));
  mockApi.onGet("/patients").reply(200, [buildPatientOverview({ id: "patient-1" })]);

  await renderScreen(<DraftCleanup />, { user: buildUser({ role: "clinician" }) });

  await waitFor(async () =>
    expect(await Promise.all(keys.map(readDraft))).toEqual([null, draft, draft]),
  );
});
