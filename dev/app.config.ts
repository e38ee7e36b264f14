import type { ExpoConfig } from "expo/config";
import { version } from "../package.json";

const config: ExpoConfig = {
  name: "Neritic",
  slug: "neritic-preview",
  version,
  platforms: ["web"],
  userInterfaceStyle: "automatic",
  web: { bundler: "metro", output: "single", favicon: "../assets/icon.png" },
  experiments: { reactCompiler: true },
};

export default config;
