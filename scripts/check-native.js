// Everything about the phone apps that can be checked without a native SDK: Hermes bundles and generated projects.
import assert from "node:assert/strict";
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { sampleSettings } from "../dev/campus/settings.js";
import { TEST_LOGINS } from "../dev/logins.js";
import { APP_FOLDER, runExpo } from "./expo.js";

const HERMES_MAGIC = "c61fbc03c103191f";
// The Hermes compiler has no build for Linux on Arm, so there the same checks read plain bundles.
const COMPILES = !(process.platform === "linux" && process.arch === "arm64");
const SETTINGS = {
  campus: {
    name: "Check College",
    timeZone: "America/Chicago",
    emailDomains: ["example.org"],
    contactEmail: "team@example.org",
  },
  publicUrl: "https://belltower.example.org",
  links: [{ label: "Public safety", kind: "emergency", value: "(555) 555-0100" }],
  app: {
    id: "org.example.belltower",
    appleTeamId: "ABCDE12345",
    androidFingerprints: [Array(32).fill("AB").join(":")],
  },
};
const SAMPLE_TEXTS = [
  sampleSettings("").campus.name,
  ...Object.values(TEST_LOGINS).flatMap(({ email, displayName }) => [email, displayName]),
];

const work = mkdtempSync(join(tmpdir(), "belltower-native-"));
const environment = { BELLTOWER_SETTINGS: join(work, "settings.json"), NODE_ENV: "production" };
const read = (...path) => readFileSync(join(work, ...path), "utf8");
const captured = (text, pattern) => [...text.matchAll(pattern)].map((match) => match[1]).sort();

async function checkBundles() {
  await runExpo(
    [
      "export",
      "-p",
      "ios",
      "-p",
      "android",
      "--source-maps",
      ...(COMPILES ? [] : ["--no-bytecode"]),
      "--output-dir",
      join(work, "export"),
    ],
    environment,
  );

  for (const platform of ["ios", "android"]) {
    const { bundle } = JSON.parse(read("export/metadata.json")).fileMetadata[platform];
    const bytecode = readFileSync(join(work, "export", bundle));
    const sources = JSON.parse(read("export", `${bundle}.map`)).sources.filter(
      (file) => !file.includes("node_modules/"),
    );
    const unshippable = captured(sources.join("\n"), /^[./]*((?:dev|test|server)\/.*)$/gm);

    if (COMPILES)
      assert.equal(bytecode.toString("hex", 0, 8), HERMES_MAGIC, `The ${platform} bundle is not Hermes bytecode.`);
    assert.deepEqual(unshippable, ["dev/reminders.js"]);
    assert.deepEqual(
      SAMPLE_TEXTS.filter((text) => bytecode.includes(text)),
      [],
    );
  }
}

/** Prebuild writes into the project, so it runs on a copy and leaves a developer's own ios/ and android/ alone. */
async function prebuildCopy() {
  for (const name of ["package.json", "app.config.js", "plugins", "src/assets"]) {
    cpSync(join(APP_FOLDER, name), join(work, "app", name), { recursive: true });
  }
  for (const name of ["node_modules", "../server"])
    symlinkSync(join(APP_FOLDER, name), join(work, "app", name), "junction");
  await runExpo(["prebuild", "--no-install"], environment, join(work, "app"));
}

function checkIosProject() {
  const entitlements = read("app/ios/Belltower/Belltower.entitlements");
  assert.deepEqual(captured(read("app/ios/Belltower/Info.plist"), /<key>NS(\w+)UsageDescription/g), ["PhotoLibrary"]);
  assert.deepEqual(captured(entitlements, /<key>(.*?)</g), ["com.apple.developer.associated-domains"]);
  assert.match(entitlements, /applinks:belltower\.example\.org/);
  assert.match(read("app/ios/Belltower.xcodeproj/project.pbxproj"), /BUNDLE_IDENTIFIER = "?org\.example\.belltower/);
}

function checkAndroidProject() {
  const manifest = read("app/android/app/src/main/AndroidManifest.xml");
  const asked = captured(manifest, /<uses-permission android:name="android\.permission\.(\w+)"(?![^>]*"remove")/g);
  // Up to Android 12, the storage pair is how an app asks for photos.
  assert.deepEqual(asked, [
    "INTERNET",
    "READ_EXTERNAL_STORAGE",
    "SCHEDULE_EXACT_ALARM",
    "VIBRATE",
    "WRITE_EXTERNAL_STORAGE",
  ]);
  assert.match(manifest, /permission\.CAMERA" tools:node="remove"/);
  assert.match(manifest, /android:host="belltower\.example\.org"/);
  assert.match(read("app/android/app/build.gradle"), /applicationId ["']org\.example\.belltower/);
}

try {
  writeFileSync(environment.BELLTOWER_SETTINGS, JSON.stringify(SETTINGS));
  await prebuildCopy();
  checkIosProject();
  checkAndroidProject();
  await checkBundles();
  console.log("The iOS and Android projects and bundles pass.");
} finally {
  rmSync(work, { recursive: true });
}
