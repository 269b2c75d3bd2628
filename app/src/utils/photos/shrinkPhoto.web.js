import { fittedSize, PHOTO_QUALITY } from "../../../../domain/photos";

/**
 * expo-image-manipulator's web version scales in a loop that freezes the page, turns transparency black and
 * accepts half a file. The browser's own decoder does none of that.
 */
export async function shrinkPhoto(asset) {
  const bitmap = await createImageBitmap(asset.file);
  const { width, height } = fittedSize(bitmap);
  const canvas = Object.assign(document.createElement("canvas"), { width, height });
  const context = Object.assign(canvas.getContext("2d"), { fillStyle: "white", imageSmoothingQuality: "high" });
  context.fillRect(0, 0, width, height);
  context.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();
  const file = await new Promise((resolve) => canvas.toBlob(resolve, "image/jpeg", PHOTO_QUALITY));
  return { uri: URL.createObjectURL(file), file };
}
