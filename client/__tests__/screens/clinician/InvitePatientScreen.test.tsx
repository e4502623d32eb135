import { act, screen, userEvent } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";
import { Share } from "react-native";

import { inviteKeys } from "../../../api/invites";
import { patientKeys } from "../../../api/patients";
import { InvitePatientScreen } from "../../../screens/clinician/invite/InvitePatientScreen";
import { buildPatientOverview, SUNDAY_NOON } from "../../support/clinicianBuilders";
import { pressControl } from "../../support/formActions";
import { mockApi } from "../../support/mockApi";
import { renderClinicianScreen } from "../../support/renderClinicianScreen";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn(async () => true) }));

function renderInvite(code = "K7M2QX") {
  mockApi
    .onGet("/invites")
    .reply(200, [{ code: "K7M2QX", createdAt: SUNDAY_NOON, expiresAt: "2027-03-14T12:00:00Z" }]);
  return renderClinicianScreen(InvitePatientScreen, {
    params: { code },
    prepareQueryClient: (client) => client.setQueryData(patientKeys.list, [buildPatientOverview()]),
  });
}

test("the code is spelled out for screen readers and shown with its expiry", async () => {
  await renderInvite();
  expect(await screen.findByLabelText("Invite code K 7 M 2 Q X")).toBeOnTheScreen();
  expect(screen.getByText("Works once. Expires Sun 14 Mar at 12:00.")).toBeOnTheScreen();
});

test("Copy code copies only the code", async () => {
  await renderInvite();
  await userEvent.press(await screen.findByRole("button", { name: "Copy code" }));
  await screen.findByText("Code copied");
  expect(setStringAsync).toHaveBeenCalledWith("K7M2QX");
});

test("Share invite sends the clinician's name and the code", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });
  await renderInvite();
  await userEvent.press(await screen.findByRole("button", { name: "Share invite" }));
  expect(share).toHaveBeenCalledWith({ message: expect.stringMatching(/^Dana Okafor .*K7M2QX/) });
});

test("a used code cannot be shared", async () => {
  await renderInvite("USED23");
  await screen.findByRole("heading", { name: "This code is no longer pending" });
  expect(screen.queryByRole("button", { name: "Share invite" })).not.toBeOnTheScreen();
});

test("a patient who joins while the code is shown can be given a program", async () => {
  const { queryClient, getCurrentRoute } = await renderInvite();
  await screen.findByRole("button", { name: "Copy code" });
  const newPatient = buildPatientOverview({
    id: "patient-2",
    displayName: "Omar Aziz",
    linkId: "link-2",
  });

  await act(async () => {
    queryClient.setQueryData(patientKeys.list, [buildPatientOverview(), newPatient]);
    queryClient.setQueryData(inviteKeys.pending, []);
  });
  await screen.findByRole("heading", { name: "Omar Aziz has joined" });
  await pressControl("Assign program");

  expect(getCurrentRoute()).toEqual({
    name: "ProgramBuilder",
    params: { patientId: "patient-2", mode: "new" },
  });
});
