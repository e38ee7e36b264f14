import { fileURLToPath } from "node:url";
import { defineConfig } from "vitest/config";

const FTP_SERVER_TESTS = "test/ftpServers/**/*.test.ts";

export default defineConfig({
  resolve: { alias: { "@": fileURLToPath(new URL("src", import.meta.url)) } },
  test: {
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 30_000 } },
    projects: [
      {
        extends: true,
        test: { name: "default", include: ["test/**/*.test.ts"], exclude: [FTP_SERVER_TESTS] },
      },
      { extends: true, test: { name: "ftpServers", include: [FTP_SERVER_TESTS] } },
    ],
  },
});
