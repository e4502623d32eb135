import AsyncStorage from "@react-native-async-storage/async-storage";

import {
  readMessageDraft,
  removeMessageDrafts,
  writeMessageDraft,
} from "../../services/messageDraftStore";

const draft = { text: "Hello", attempt: { id: "message", text: "Hello" } };

test("a draft belongs to one conversation", async () => {
  await writeMessageDraft("user", "first", draft);
  expect(await readMessageDraft("user", "first")).toEqual(draft);
  expect(await readMessageDraft("user", "second")).toEqual({ text: "" });
});

test("an emptied draft leaves nothing in storage", async () => {
  await writeMessageDraft("user", "first", draft);
  await writeMessageDraft("user", "first", { text: "" });
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test("removing one user's drafts keeps another's", async () => {
  await writeMessageDraft("user", "first", draft);
  await writeMessageDraft("other", "first", draft);
  await removeMessageDrafts("user");
  expect(await readMessageDraft("user", "first")).toEqual({ text: "" });
  expect(await readMessageDraft("other", "first")).toEqual(draft);
});
