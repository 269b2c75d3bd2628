// Renders the SVG sources in this folder to the icons and event pictures that ship: node art/render.js
import { mkdir, readdir } from "node:fs/promises";
import path from "node:path";
import sharp from "sharp";

// `mark` is the tower's share of the icon's height. Android and maskable icons are cropped, so theirs is smaller.
const ICONS = [
  { file: "app/src/assets/icon.png", size: 1024, mark: 0.72 },
  { file: "app/src/assets/adaptive-icon.png", size: 1024, mark: 0.5 },
  { file: "app/src/assets/splash-icon.png", size: 1024, mark: 0.64, transparent: true },
  { file: "app/src/assets/notification-icon.png", size: 96, mark: 0.92, transparent: true },
  { file: "app/src/assets/favicon.png", size: 48, mark: 0.84 },
  { file: "app/public/icons/icon-192.png", size: 192, mark: 0.72 },
  { file: "app/public/icons/icon-512.png", size: 512, mark: 0.72 },
  { file: "app/public/icons/maskable-512.png", size: 512, mark: 0.62 },
  { file: "app/public/icons/apple-touch-icon.png", size: 180, mark: 0.72 },
];

const source = (...parts) => path.join(import.meta.dirname, ...parts);

async function save(image, file) {
  const target = source("..", file);
  await mkdir(path.dirname(target), { recursive: true });
  const { size } = await image.toFile(target);
  console.log(`${file} ${Math.ceil(size / 1000)} kB`);
}

async function drawIcon({ size, mark, transparent }) {
  const markSize = 2 * Math.round((size * mark) / 2);
  const layers = [{ input: await sharp(source("mark.svg")).resize(markSize).toBuffer() }];
  if (transparent)
    return sharp({ create: { width: size, height: size, channels: 4, background: "#fff0" } }).composite(layers);
  // The App Store refuses an icon that has an alpha channel.
  return sharp(source("backdrop.svg")).resize(size).composite(layers).removeAlpha();
}

for (const icon of ICONS) await save(await drawIcon(icon), icon.file);

for (const scene of await readdir(source("events"))) {
  const picture = sharp(source("events", scene))
    .resize(1200, 675)
    .webp({ quality: 76, effort: 6, smartSubsample: true });
  await save(picture, `server/events/pictures/${path.parse(scene).name}.webp`);
}
