import { act, waitFor } from "@testing-library/react-native";

import { alertKeys } from "../../../api/alerts";
import { removePatientData } from "../../../api/formerPatients";
import { journalKeys } from "../../../api/journal";
import { messageKeys } from "../../../api/messages";
import { patientKeys, usePatientQuery } from "../../../api/patients";
import { programKeys } from "../../../api/programs";
import { EMPTY_PROGRAM_VALUES } from "../../../lib/programForm";
import { FormerPatientCleanup } from "../../../screens/clinician/FormerPatientCleanup";
import { readMessageDraft, writeMessageDraft } from "../../../services/messageDraftStore";
import {
  getProgramDraftKey,
  readProgramDraft,
  writeProgramDraft,
} from "../../../services/programDraftStore";
import { buildUser } from "../../support/builders";
import { buildAlert, buildPatientOverview } from "../../support/clinicianBuilders";
import { buildProgram } from "../../support/exerciseBuilders";
import { createFakeServices } from "../../support/fakeServices";
import { buildJournalEntry, buildPage } from "../../support/historyBuilders";
import { buildConversation, buildMessage } from "../../support/messageBuilders";
import { buildErrorReply, mockApi } from "../../support/mockApi";
import { renderHookWithProviders, renderScreen } from "../../support/render";

it("removes only this clinician's drafts for former patients", async () => {
  const draft = { values: EMPTY_PROGRAM_VALUES, base: null };
  const keys = [
    getProgramDraftKey("clinician-1", "former-patient", "new"),
    getProgramDraftKey("clinician-1", "patient-1", "new"),
    getProgramDraftKey("clinician-2", "former-patient", "new"),
  ];
  await Promise.all(keys.map((key) => writeProgramDraft(key, draft)));
  mockApi.onGet("/patients").reply(200, [buildPatientOverview({ id: "patient-1" })]);

  await renderScreen(<FormerPatientCleanup />, { user: buildUser({ role: "clinician" }) });

  await waitFor(async () =>
    expect(await Promise.all(keys.map(readProgramDraft))).toEqual([null, draft, draft]),
  );
});

describe("a link that ended while the app was closed", () => {
  const formerPatient = buildPatientOverview();
  const otherPatient = buildPatientOverview({
    id: "patient-2",
    displayName: "Omar Aziz",
    linkId: "link-2",
  });
  const paginate = (item) => ({ pages: [buildPage([item])], pageParams: [undefined] });

  async function launchApp(services = createFakeServices()) {
    mockApi.onGet("/patients").reply(200, [otherPatient]);
    const result = await renderScreen(<FormerPatientCleanup />, {
      user: buildUser({ role: "clinician" }),
      services,
      prepareQueryClient(queryClient) {
        const cachedEntries = [
          [patientKeys.list, [formerPatient, otherPatient]],
          [patientKeys.detail("patient-1"), formerPatient],
          [patientKeys.detail("patient-2"), otherPatient],
          [journalKeys.list("patient-1"), paginate(buildJournalEntry())],
          [programKeys.detail("program-1"), buildProgram({ patientId: "patient-1" })],
          [alertKeys.open, [buildAlert()]],
          [alertKeys.acknowledged, paginate(buildAlert())],
          [messageKeys.conversations, [buildConversation()]],
          [messageKeys.thread("link-1"), paginate(buildMessage())],
        ];
        for (const [queryKey, data] of cachedEntries) {
          queryClient.setQueryData(queryKey, data, { updatedAt: 1 });
        }
      },
    });
    await waitFor(() =>
      expect(result.queryClient.getQueryData(patientKeys.detail("patient-1"))).toBeUndefined(),
    );
    return result;
  }

  it("leaves nothing of that patient in the cache, and keeps the others", async () => {
    const { queryClient } = await launchApp();

    expect(JSON.stringify(queryClient.getQueriesData({}))).not.toMatch(/patient-1|link-1|Helen/);
    expect(queryClient.getQueryData(patientKeys.detail("patient-2"))).toEqual(otherPatient);
  });

  it("removes the message draft and the downloaded PDFs", async () => {
    const services = createFakeServices();
    await services.files.writeText("Knee 1234abcd.pdf", "%PDF");
    await writeMessageDraft("clinician-1", "link-1", { text: "How is the knee?" });

    await launchApp(services);

    await waitFor(async () => expect(await services.files.listNames()).toEqual([]));
    expect(await readMessageDraft("clinician-1", "link-1")).toEqual({ text: "" });
  });
});

it("empties the query of an open screen when its link ends", async () => {
  mockApi.onGet().reply(...buildErrorReply(404, "not_found"));
  const { result, queryClient } = await renderHookWithProviders(
    () => ({ ...usePatientQuery("patient-1") }),
    {
      prepareQueryClient: (client) =>
        client.setQueryData(patientKeys.list, [buildPatientOverview()]),
    },
  );

  await act(async () =>
    removePatientData(queryClient, { patientId: "patient-1", linkId: "link-1" }),
  );

  await waitFor(() => expect(result.current.isError).toBe(true));
  expect(result.current.data).toBeUndefined();
});
