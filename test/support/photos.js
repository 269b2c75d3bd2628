import sharp from "sharp";

/** A sharp image with grain, which unlike a flat color makes a file of a real photo's size. */
export const grainyImage = (width, height, sigma = 20) =>
  sharp({ create: { width, height, channels: 3, noise: { type: "gaussian", mean: 128, sigma } } });

export const flatImage = (width, height, background = "teal") =>
  sharp({ create: { width, height, channels: 4, background } });

/** As a phone held upright saves it: stored on its side, with where it was taken. Upright, its top half is red. */
export async function cameraPhoto(width, height) {
  const input = await flatImage(width / 2, height, "red")
    .png()
    .toBuffer();
  return flatImage(width, height, "blue")
    .composite([{ input, left: 0, top: 0 }])
    .withExif({ IFD0: { Model: "Telltale phone" }, IFD3: { GPSLatitudeRef: "N", GPSLatitude: "40/1 26/1 46/1" } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
}

export async function cutOffPhoto(format = "jpeg") {
  const whole = await grainyImage(400, 300).toFormat(format).toBuffer();
  return whole.subarray(0, whole.length / 2);
}

/** Its size, and which of red, green and blue are strong in its top right corner. */
export async function lookAt(photo) {
  const { data, info } = await sharp(photo).raw().toBuffer({ resolveWithObject: true });
  const corner = data.subarray((info.width - 1) * info.channels);
  return {
    size: `${info.width}x${info.height}`,
    corner: [..."rgb"].filter((_, index) => corner[index] > 200).join(""),
  };
}
