import { http } from "../http";

const UPLOAD_TIMEOUT_MS = 120_000;

/** Resolves to `{ key }`. `onProgress` gets the part that has been sent, from 0 to 1. */
export function uploadPhoto(file, { signal, onProgress }) {
  const form = new FormData();
  form.append("file", file);
  return http.postForm("/media", form, {
    signal,
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress: ({ progress = 0 }) => onProgress(progress),
  });
}
