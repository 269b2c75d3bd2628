import { PHOTO_LONG_EDGE, PHOTO_MAX_PIXELS, PHOTO_QUALITY, PHOTO_UNREADABLE } from "../../domain/photos.js";
import { invalid } from "../http/refusals.js";

const THUMBNAIL_LONG_EDGE = 560;
const THUMBNAIL_QUALITY = 0.72;

// JPEG, PNG, GIF, WebP and AVIF. Other formats that sharp reads, such as SVG, never reach their parsers.
const PHOTO_SIGNATURE = /^(\xff\xd8\xff|\x89PNG|GIF8|RIFF.{4}WEBP|.{4}ftypavif)/s;
const HEIC_SIGNATURE = /^.{4}ftyp(hei|hev|mif1)/s;

const fittedTo = (edge) => ({ width: edge, height: edge, fit: "inside", withoutEnlargement: true });

async function decode(sharp, bytes) {
  // Cameras write harmless oddities that raise warnings, so only errors and cut-off data refuse a file.
  const image = sharp(bytes, { failOn: "error", limitInputPixels: false, autoOrient: true });
  const unreadable = () => Promise.reject(invalid({ file: PHOTO_UNREADABLE }));
  const { width, height } = await image.metadata().catch(unreadable);
  if (width * height > PHOTO_MAX_PIXELS) {
    throw invalid({ file: "That photo is over 25 megapixels. Choose a smaller one." });
  }
  return image
    .timeout({ seconds: 60 })
    .resize(fittedTo(PHOTO_LONG_EDGE))
    .flatten({ background: "white" })
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(unreadable);
}

/** Makes a photo and its thumbnail from the upright pixels alone, so no metadata can come along. */
export async function encodePhoto(bytes) {
  const start = bytes.toString("latin1", 0, 16);
  if (HEIC_SIGNATURE.test(start)) throw invalid({ file: "HEIC photos can’t be read here. Export it as a JPEG first." });
  if (!PHOTO_SIGNATURE.test(start)) throw invalid({ file: PHOTO_UNREADABLE });

  // Loaded at the first upload, since it would slow every start.
  const { default: sharp } = await import("sharp");
  sharp.cache(false);
  const { data, info } = await decode(sharp, bytes);
  const toJpeg = (edge, quality) =>
    sharp(data, { raw: { width: info.width, height: info.height, channels: info.channels } })
      .resize(fittedTo(edge))
      .jpeg({ quality: Math.round(quality * 100) })
      .toBuffer();
  return {
    photo: await toJpeg(PHOTO_LONG_EDGE, PHOTO_QUALITY),
    thumbnail: await toJpeg(THUMBNAIL_LONG_EDGE, THUMBNAIL_QUALITY),
  };
}
