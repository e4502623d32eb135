import { randomUUID } from "expo-crypto";
import { Directory, File, Paths, UploadType } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import { createNetworkError, parseErrorResponse } from "../lib/apiError";
import { getAuthorizationHeaders, resolveApiUrl } from "./apiConnection";
import type { FileService, PickedMedia, UploadOptions } from "./types";

/** Identifies a write that began before a sign-out, whose file the next account must not get. */
let clearCount = 0;

/** Under the document directory, since the system may empty the cache while the user is offline. */
function getDirectory(): Directory {
  const directory = new Directory(Paths.document, "account");
  directory.create({ idempotent: true });
  return directory;
}

function getFile(fileName: string): File {
  return new File(getDirectory(), fileName);
}

/** Writes to a temporary file first, so that an interrupted write never leaves half a file. */
async function replaceFile(
  fileName: string,
  writeTemporaryFile: (file: File) => Promise<unknown>,
): Promise<string> {
  const initialClearCount = clearCount;
  const temporaryFile = new File(Paths.cache, randomUUID());
  try {
    await writeTemporaryFile(temporaryFile);
    if (clearCount !== initialClearCount) {
      throw new Error("The directory was cleared while the file was being written");
    }
    const destination = getFile(fileName);
    temporaryFile.moveSync(destination, { overwrite: true });
    return destination.uri;
  } catch (error) {
    if (temporaryFile.exists) temporaryFile.delete();
    throw error;
  }
}

function rejectAsNetworkError(cause: unknown): never {
  throw createNetworkError(cause);
}

async function upload<Response>(
  apiPath: string,
  media: PickedMedia,
  { onProgress, signal }: UploadOptions = {},
): Promise<Response> {
  const { status, body, headers } = await new File(media.uri)
    .upload(resolveApiUrl(apiPath), {
      uploadType: UploadType.MULTIPART,
      fieldName: "file",
      mimeType: media.mimeType,
      headers: getAuthorizationHeaders(),
      onProgress: ({ bytesSent, totalBytes }) => onProgress?.(bytesSent / totalBytes),
      signal,
    })
    .catch(rejectAsNetworkError);
  if (status < 300) return JSON.parse(body) as Response;

  // A proxy that refuses the upload answers in HTML.
  const responseHeaders = new Headers(headers);
  const isJson = responseHeaders.get("content-type")?.includes("json");
  throw parseErrorResponse(status, isJson ? JSON.parse(body) : null);
}

export const fileService: FileService = {
  download: (apiPath, fileName) =>
    replaceFile(fileName, (file) =>
      File.downloadFileAsync(resolveApiUrl(apiPath), file, {
        headers: getAuthorizationHeaders(),
      }).catch(rejectAsNetworkError),
    ),
  upload,
  async findUri(fileName) {
    const file = getFile(fileName);
    return file.exists ? file.uri : null;
  },
  async readText(fileName) {
    const file = getFile(fileName);
    return file.exists ? file.text() : null;
  },
  async writeText(fileName, text) {
    await replaceFile(fileName, (file) => file.write(text));
  },
  async listNames() {
    return getDirectory()
      .list()
      .map((entry) => entry.name);
  },
  async remove(fileName) {
    const file = getFile(fileName);
    if (file.exists) file.delete();
  },
  async clear() {
    clearCount += 1;
    getDirectory().delete();
  },
  share: (fileName, { mimeType }) => shareAsync(getFile(fileName).uri, { mimeType }),
};
