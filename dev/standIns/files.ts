import { httpClient } from "../../client/api/httpClient";
import { resolveApiUrl } from "../../client/services/apiConnection";
import type { FileService, PickedMedia, UploadOptions } from "../../client/services/types";

const CACHE_NAME = "files";

function getKey(fileName: string): string {
  return `/${encodeURIComponent(fileName)}`;
}

async function readBlob(fileName: string): Promise<Blob | undefined> {
  const cache = await caches.open(CACHE_NAME);
  return (await cache.match(getKey(fileName)))?.blob();
}

async function writeBlob(fileName: string, blob: Blob): Promise<void> {
  const cache = await caches.open(CACHE_NAME);
  await cache.put(getKey(fileName), new Response(blob));
}

async function findUri(fileName: string): Promise<string | null> {
  const blob = await readBlob(fileName);
  return blob ? URL.createObjectURL(blob) : null;
}

async function upload<Response>(
  apiPath: string,
  media: PickedMedia,
  { onProgress, signal }: UploadOptions = {},
): Promise<Response> {
  const form = new FormData();
  form.append("file", await (await fetch(media.uri)).blob(), media.fileName);
  const response = await httpClient.post<Response>(resolveApiUrl(apiPath), form, {
    signal,
    timeout: 0,
    onUploadProgress: ({ progress }) => onProgress?.(progress ?? 0),
  });
  return response.data;
}

/** Keeps files in Cache Storage, which survives a reload. Sharing a file downloads it. */
export const browserFiles: FileService = {
  async download(apiPath, fileName) {
    const { data } = await httpClient.get<Blob>(resolveApiUrl(apiPath), {
      responseType: "blob",
      timeout: 0,
    });
    await writeBlob(fileName, data);
    return URL.createObjectURL(data);
  },
  upload,
  findUri,
  readText: async (fileName) => (await readBlob(fileName))?.text() ?? null,
  writeText: (fileName, text) => writeBlob(fileName, new Blob([text])),
  async listNames() {
    const requests = await (await caches.open(CACHE_NAME)).keys();
    return requests.map((request) => decodeURIComponent(new URL(request.url).pathname.slice(1)));
  },
  async remove(fileName) {
    await (await caches.open(CACHE_NAME)).delete(getKey(fileName));
  },
  async clear() {
    await caches.delete(CACHE_NAME);
  },
  async share(fileName) {
    const href = await findUri(fileName);
    if (href === null) throw new Error(`No stored file is named ${fileName}`);
    Object.assign(document.createElement("a"), { href, download: fileName }).click();
  },
};
