import { defineConfig } from "rolldown";

// The dependencies are bundled too. Loaded as separate modules, they take 40 MB more memory.
export default defineConfig({
  input: ["src/main.ts", "src/backgroundWorker.ts", "src/migrate.ts"],
  platform: "node",
  output: { dir: "dist", cleanDir: true },
});
