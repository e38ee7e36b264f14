import { deepStrictEqual, match, ok } from "node:assert";
import { execFileSync } from "node:child_process";
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import { join, resolve } from "node:path";

const IDENTIFIER = "org.example.neritic";

/** Generates the production projects in `directory`, which needs no platform SDK. */
function runPrebuild(directory: string) {
  for (const path of ["app.config.ts", "package.json", "assets"]) {
    cpSync(path, join(directory, path), { recursive: true });
  }
  symlinkSync(resolve("node_modules"), join(directory, "node_modules"));
  execFileSync("npx", ["expo", "prebuild", "--no-install"], {
    cwd: directory,
    env: {
      ...process.env,
      EXPO_OFFLINE: "1",
      APP_VARIANT: "production",
      APP_IDENTIFIER: IDENTIFIER,
      GOOGLE_MAPS_IOS_API_KEY: "ios-key",
      GOOGLE_MAPS_ANDROID_API_KEY: "android-key",
    },
  });
}

function checkAndroidProject(readFile: (path: string) => string) {
  const manifest = readFile("android/app/src/main/AndroidManifest.xml");
  // A blocked permission has a second attribute, so it does not match.
  deepStrictEqual(manifest.match(/(?<=<uses-permission android:name=")[\w.]+(?="\/>)/g), [
    "android.permission.ACCESS_COARSE_LOCATION",
    "android.permission.ACCESS_FINE_LOCATION",
    "android.permission.INTERNET",
    "android.permission.VIBRATE",
  ]);
  match(manifest, /geo\.API_KEY" android:value="android-key"/);
  match(manifest, /usesCleartextTraffic="true"/);
  ok(readFile("android/app/build.gradle").includes(`applicationId '${IDENTIFIER}'`));
}

function checkIosProject(readFile: (path: string) => string) {
  const infoPlist = readFile("ios/Neritic/Info.plist");
  deepStrictEqual(infoPlist.match(/NS\w+UsageDescription/g), [
    "NSLocalNetworkUsageDescription",
    "NSLocationWhenInUseUsageDescription",
  ]);
  match(infoPlist, /Neritic connects to your team’s server/);
  match(infoPlist, /Your location stays on this phone/);
  match(infoPlist, /GMSApiKey<\/key>\s*<string>ios-key/);
  match(infoPlist, /NSAllowsLocalNetworking<\/key>\s*<true/);
  deepStrictEqual(readFile("ios/Neritic/Neritic.entitlements").match(/<key>.*/g), null);
  ok(readFile("ios/Neritic.xcodeproj/project.pbxproj").includes(`IDENTIFIER = "${IDENTIFIER}"`));
}

const directory = mkdtempSync(join(tmpdir(), "neritic-prebuild-"));
try {
  runPrebuild(directory);
  const readFile = (path: string) => readFileSync(join(directory, path), "utf8");
  checkAndroidProject(readFile);
  checkIosProject(readFile);
  console.log("The generated Android and iOS configuration is as expected.");
} finally {
  rmSync(directory, { recursive: true });
}
