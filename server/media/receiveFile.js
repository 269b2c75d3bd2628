import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { promisify } from "node:util";
import multer from "multer";
import { PHOTO_MAX_BYTES, PHOTO_TOO_LARGE } from "../../domain/photos.js";
import { invalid, tooLarge } from "../http/refusals.js";

const LIMITS = { fileSize: PHOTO_MAX_BYTES, files: 1, fields: 4, fieldSize: 1024, parts: 5 };
const MAX_REQUEST_BYTES = PHOTO_MAX_BYTES + 64 * 1024;

const photoTooLarge = () => tooLarge(PHOTO_TOO_LARGE, { file: PHOTO_TOO_LARGE });
const notOneFile = () => invalid({ file: 'Send one photo, as the multipart field "file".' });

function explain(error) {
  if (error.code === "LIMIT_FILE_SIZE") throw photoTooLarge();
  // A full disk is our failure. Anything else is a body that could not be parsed.
  throw error.syscall ? error : notOneFile();
}

/**
 * Resolves to `consume(path)` for the request's one file, which is deleted afterwards.
 * It waits on disk, so that slow or queued uploads take no memory.
 */
export async function receiveFile(request, response, consume) {
  if (Number(request.headers["content-length"]) > MAX_REQUEST_BYTES) throw photoTooLarge();
  const folder = await mkdtemp(join(tmpdir(), "belltower-upload-"));
  try {
    // Multer would wait forever for a caller who has already hung up.
    if (request.destroyed) throw notOneFile();
    await promisify(multer({ dest: folder, limits: LIMITS }).single("file"))(request, response).catch(explain);
    if (!request.file) throw notOneFile();
    return await consume(request.file.path);
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}
