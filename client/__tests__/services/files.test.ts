import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import { setApiUrl, setAuthToken } from "../../services/apiConnection";
import { fileService } from "../../services/files";

// Expo's Jest preset supplies an in-memory file system.
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const AUTHORIZATION = { Authorization: "Bearer secret" };
const MEDIA = { uri: "file:///clip.mp4", mimeType: "video/mp4" };

function mockDownload(finish = () => undefined) {
  return jest.spyOn(File, "downloadFileAsync").mockImplementation(async (_url, file) => {
    await file.write("content");
    await finish();
    return file;
  });
}

function mockUploadResponse(status, body, contentType) {
  return jest
    .spyOn(File.prototype, "upload")
    .mockResolvedValue({ status, body, headers: { "Content-Type": contentType } });
}

beforeEach(async () => {
  setApiUrl("https://api.test/");
  setAuthToken("secret");
  await fileService.clear();
});

test("reads back the latest text of a file", async () => {
  await fileService.writeText("cache.json", "first");
  await fileService.writeText("cache.json", "second");
  expect(await fileService.readText("cache.json")).toBe("second");
  expect(await fileService.listNames()).toEqual(["cache.json"]);
});

test.each(["remove", "clear"])("%s deletes a file", async (method) => {
  await fileService.writeText("cache.json", "text");
  await fileService[method]("cache.json");
  expect(await fileService.readText("cache.json")).toBeNull();
});

test("downloads with the token in a header", async () => {
  const download = mockDownload();
  const uri = await fileService.download("/pdfs/1", "program.pdf");
  expect(download).toHaveBeenCalledWith("https://api.test/pdfs/1", expect.anything(), {
    headers: AUTHORIZATION,
  });
  expect(await fileService.findUri("program.pdf")).toBe(uri);
});

test("an interrupted download leaves no file", async () => {
  mockDownload(() => {
    throw new Error("connection lost");
  });
  await expect(fileService.download("/pdfs/1", "program.pdf")).rejects.toMatchObject({
    code: "network_error",
  });
  expect(await fileService.findUri("program.pdf")).toBeNull();
});

test("an interrupted download leaves nothing in the cache directory", async () => {
  mockDownload(() => {
    throw new Error("connection lost");
  });
  await expect(fileService.download("/pdfs/1", "program.pdf")).rejects.toThrow();
  expect(Paths.cache.list()).toEqual([]);
});

test("a download that ends after a sign-out is kept nowhere", async () => {
  mockDownload(async () => {
    await fileService.clear();
    await fileService.writeText("next-account.json", "{}");
  });
  await expect(fileService.download("/pdfs/1", "program.pdf")).rejects.toThrow("cleared");
  expect(await fileService.listNames()).toEqual(["next-account.json"]);
  expect(Paths.cache.list()).toEqual([]);
});

test("shares a stored file by its URI", async () => {
  await fileService.writeText("data.json", "{}");
  await fileService.share("data.json", { mimeType: "application/json" });
  expect(shareAsync).toHaveBeenCalledWith(await fileService.findUri("data.json"), {
    mimeType: "application/json",
  });
});

test("uploads a multipart field and reports its progress", async () => {
  const upload = mockUploadResponse(201, '{"id":"media-1"}', "application/json");
  const onProgress = jest.fn();
  expect(await fileService.upload("/media", MEDIA, { onProgress })).toEqual({ id: "media-1" });

  const [url, options] = upload.mock.lastCall;
  options.onProgress({ bytesSent: 1, totalBytes: 4 });
  expect({ url, ...options }).toMatchObject({
    url: "https://api.test/media",
    fieldName: "file",
    headers: AUTHORIZATION,
  });
  expect(onProgress).toHaveBeenCalledWith(0.25);
});

test.each([
  ["payload_too_large", '{"code":"payload_too_large","message":""}', "application/json"],
  ["unexpected_response", "<h1>Too large</h1>", "text/html"],
])("a refused upload rejects with %s", async (code, body, contentType) => {
  mockUploadResponse(413, body, contentType);
  await expect(fileService.upload("/media", MEDIA)).rejects.toMatchObject({ code, status: 413 });
});
