import AsyncStorage from "@react-native-async-storage/async-storage";

import { EMPTY_PROGRAM_VALUES } from "../../lib/programForm";
import {
  getProgramDraftKey,
  readProgramDraft,
  removeProgramDrafts,
  writeProgramDraft,
} from "../../services/programDraftStore";

const DRAFT = { values: { ...EMPTY_PROGRAM_VALUES, name: "Knee recovery" }, base: null };
const KEY = getProgramDraftKey("clinician-1", "patient-1", "new");

beforeEach(() => writeProgramDraft(KEY, DRAFT));

test("reads back an incomplete program", async () => {
  expect(await readProgramDraft(KEY)).toEqual(DRAFT);
});

test("a null draft leaves nothing in storage", async () => {
  await writeProgramDraft(KEY, null);
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test("a draft in an unknown format reads as none", async () => {
  await AsyncStorage.setItem(KEY, JSON.stringify({ version: 2 }));
  expect(await readProgramDraft(KEY)).toBeNull();
});

test("removes the drafts of all but the kept patients", async () => {
  await writeProgramDraft(getProgramDraftKey("clinician-1", "patient-10", "edit"), DRAFT);
  await removeProgramDrafts("clinician-1", ["patient-1"]);
  expect(await AsyncStorage.getAllKeys()).toEqual([KEY]);
});
