import { readdirSync, readFileSync } from "node:fs";

const folder = new URL("./data/", import.meta.url);

export const readData = (path) => JSON.parse(readFileSync(new URL(path, folder), "utf8"));

export const readDataFolder = (name) => readdirSync(new URL(name, folder)).map((file) => readData(`${name}/${file}`));
