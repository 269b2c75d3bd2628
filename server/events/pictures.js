import { readdir, readFile } from "node:fs/promises";
import { join, resolve } from "node:path";
import * as z from "zod";
import { PICTURE_TYPES } from "../../domain/categories.js";

export const PICTURES_PER_TYPE = 3;

const FILES = PICTURE_TYPES.flatMap((type) =>
  Array.from({ length: PICTURES_PER_TYPE }, (_, index) => `${type}-${index + 1}.webp`),
);
const SIZE = { width: 1200, height: 1200, fit: "inside", withoutEnlargement: true };

async function readOwnPicture(folder, file) {
  const replaces = (name) => name.toLowerCase().replace(/\.(jpe?g|png)$/, ".webp") === file;
  const name = (await readdir(folder)).find(replaces);
  if (!name) return null;
  const { default: sharp } = await import("sharp");
  return sharp(join(folder, name)).autoOrient().resize(SIZE).webp().toBuffer();
}

export function pictureRoutes({ settings, log }) {
  const loaded = new Map();

  async function load(file) {
    const own =
      settings.picturesFolder &&
      (await readOwnPicture(resolve(settings.folder, settings.picturesFolder), file).catch((error) => {
        log.warn(`picturesFolder: the bundled ${file} is used, since yours cannot be read: ${error.message}`);
      }));
    return own ?? readFile(new URL(`pictures/${file}`, import.meta.url));
  }

  return [
    {
      method: "GET",
      path: "/pictures/:file",
      summary: "An event picture: the campus's own where it has one, otherwise the bundled one",
      access: "open",
      params: z.object({ file: z.enum(FILES) }),
      produces: "image/webp",
      async handle({ params: { file }, response }) {
        if (!loaded.has(file)) loaded.set(file, await load(file));
        response.type("webp").set("Cache-Control", "public, max-age=604800").send(loaded.get(file));
      },
    },
  ];
}
