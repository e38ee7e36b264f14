import { expect, test } from "vitest";
import { parseConfig } from "@/config";

const REQUIRED = { DATABASE_URL: "postgres://localhost/neritic", ENCRYPTION_KEY: "ab".repeat(32) };

test("listens on loopback port 3000 by default", () => {
  expect(parseConfig(REQUIRED)).toMatchObject({ HOST: "127.0.0.1", PORT: 3000 });
});

test("names every missing variable", () => {
  expect(() => parseConfig({})).toThrow(/DATABASE_URL.*ENCRYPTION_KEY/);
});

test("describes an invalid key without printing it", () => {
  expect(() => parseConfig({ ...REQUIRED, ENCRYPTION_KEY: "secret" })).toThrow(
    /^Invalid configuration: ENCRYPTION_KEY must be 64 hexadecimal digits$/,
  );
});

test("rejects an empty API_TOKEN instead of running without a token", () => {
  expect(() => parseConfig({ ...REQUIRED, API_TOKEN: "" })).toThrow(/API_TOKEN/);
});
