export const PHOTO_MAX_BYTES = 5 * 1024 * 1024;
export const PHOTO_MAX_PIXELS = 25_000_000;
export const PHOTO_LONG_EDGE = 1600;
export const PHOTO_QUALITY = 0.8;

export const PHOTO_TOO_LARGE = "That photo is over 5 MB. Choose a smaller one.";
export const PHOTO_UNREADABLE = "That file is damaged or isn’t a photo. Choose a JPEG, PNG or WebP.";

export const photoPath = (key) => `/media/${key}`;
export const thumbnailPath = (key) => `/media/${key}?size=thumb`;

/** The size at which a photo is kept: its own, or less where its long edge is over the limit. */
export function fittedSize({ width, height }) {
  const factor = Math.min(1, PHOTO_LONG_EDGE / Math.max(width, height));
  const fit = (edge) => Math.max(1, Math.round(edge * factor));
  return { width: fit(width), height: fit(height) };
}
