import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { expect, test } from "@playwright/test";
import { runExpoCli } from "../../scripts/expoCli";

// Runs this file in one worker, so `expo prebuild` runs once.
test.describe.configure({ mode: "default" });

let projectDirectory;
let androidManifest;
let infoPlist;

test.beforeAll(() => {
  projectDirectory = mkdtempSync(path.join(tmpdir(), "saltmark-"));
  const resolveProjectPath = (relativePath) => path.join(projectDirectory, relativePath);
  for (const name of ["app.json", "package.json", "assets"]) {
    cpSync(name, resolveProjectPath(name), { recursive: true });
  }
  symlinkSync(path.resolve("node_modules"), resolveProjectPath("node_modules"), "junction");
  // With --no-install, prebuild only generates project files and needs no platform SDK.
  runExpoCli(["prebuild", projectDirectory, "--no-install"], { CI: "1" });
  androidManifest = readFileSync(
    resolveProjectPath("android/app/src/main/AndroidManifest.xml"),
    "utf8",
  );
  infoPlist = readFileSync(resolveProjectPath("ios/Saltmark/Info.plist"), "utf8");
});

test.afterAll(() => rmSync(projectDirectory, { recursive: true }));

function listAndroidPermissions({ isBlocked }) {
  return [...androidManifest.matchAll(/<uses-permission [^>]*permission\.(\w+)[^>]*>/g)]
    .filter(([element]) => element.includes('tools:node="remove"') === isBlocked)
    .map(([, permissionName]) => permissionName);
}

test("Android system backup is disabled", () => {
  expect(androidManifest).toContain('android:allowBackup="false"');
});

test("Android's only sensitive permission is coarse location", () => {
  expect(listAndroidPermissions({ isBlocked: false })).toEqual([
    "ACCESS_COARSE_LOCATION",
    "INTERNET",
    "VIBRATE",
  ]);
});

test("Android blocks the sensitive permissions that libraries declare", () => {
  expect(listAndroidPermissions({ isBlocked: true })).toEqual(
    expect.arrayContaining([
      "ACCESS_FINE_LOCATION",
      "READ_EXTERNAL_STORAGE",
      "WRITE_EXTERNAL_STORAGE",
    ]),
  );
});

test("iOS's only permission is location while in use", () => {
  expect(infoPlist.match(/NS\w+UsageDescription/g)).toEqual([
    "NSLocationWhenInUseUsageDescription",
  ]);
});

test("iOS location defaults to reduced accuracy", () => {
  expect(infoPlist).toMatch(/NSLocationDefaultAccuracyReduced<\/key>\s*<true\/>/);
});
