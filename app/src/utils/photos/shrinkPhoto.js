import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { fittedSize, PHOTO_QUALITY } from "../../../../domain/photos";

/** Resolves to the photo as a fitted JPEG: `uri` to show it, and `file` to put in a FormData. */
export async function shrinkPhoto(asset) {
  // Native bitmaps are large, and the garbage collector does not feel their weight.
  const held = [];
  const hold = (shared) => held.push(shared) && shared;
  try {
    const context = hold(ImageManipulator.manipulate(asset.uri));
    // The picker's own width and height can be missing, or ignore the photo's rotation.
    const original = hold(await context.renderAsync());
    const fitted = hold(await context.resize(fittedSize(original)).renderAsync());
    const { uri } = await fitted.saveAsync({ format: SaveFormat.JPEG, compress: PHOTO_QUALITY });
    return { uri, file: { uri, name: "photo.jpg", type: "image/jpeg" } };
  } finally {
    for (const shared of held) shared.release();
  }
}
