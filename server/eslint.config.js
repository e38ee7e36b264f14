import js from "@eslint/js";
import { defineConfig } from "eslint/config";
import tseslint from "typescript-eslint";

/** A directory of src/ may import only from the layers below its own. */
const LAYERS = [
  ["sync", "export", "importReports"],
  ["alerts", "trends", "trajectories"],
  ["readings", "annotations"],
  ["buoys", "sources", "settings"],
  ["summaries"],
  ["http", "db", "ftp", "parser", "series"],
];

const layerConfigs = LAYERS.flatMap((layer, layerIndex) =>
  layer.map((directory) => {
    const group = LAYERS.slice(0, layerIndex + 1)
      .flat()
      .filter((other) => other !== directory)
      .map((other) => `@/${other}/*`);
    const message = `src/${directory} may import only from lower layers.`;
    return {
      files: [`src/${directory}/**`],
      rules: { "no-restricted-imports": ["error", { patterns: [{ group, message }] }] },
    };
  }),
);

export default defineConfig(
  { ignores: ["dist"] },
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    files: ["{src,dev,bench,scripts}/**/*.ts"],
    extends: [tseslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
  },
  { rules: { "@typescript-eslint/no-unused-vars": ["error", { ignoreRestSiblings: true }] } },
  // Vitest reads a fixture's dependencies from its destructuring pattern, which may be empty.
  {
    files: ["test/**"],
    rules: { "no-empty-pattern": ["error", { allowObjectPatternsAsParameters: true }] },
  },
  layerConfigs,
);
