const expoConfig = require("eslint-config-expo/flat");
const { defineConfig } = require("eslint/config");

/** A directory of src/ may import only from the layers below its own. */
const LAYERS = [
  ["app"],
  ["navigation"],
  [
    "fleet",
    "fleetMap",
    "sourcesTab",
    "importReports",
    "buoyDetail",
    "buoyLocator",
    "buoyLog",
    "trends",
    "export",
  ],
  ["alerts", "annotations", "trajectories", "charts"],
  ["buoys"],
  ["sources", "parameters", "dateRanges", "map"],
  ["settings"],
  ["forms"],
  ["connection"],
  ["ui"],
  ["api", "services", "storage", "time"],
];

const layerConfigs = LAYERS.flatMap((layer, layerIndex) =>
  layer.map((directory) => {
    const group = LAYERS.slice(0, layerIndex + 1)
      .flat()
      .filter((other) => other !== directory)
      .map((other) => `@/${other}/*`);
    const patterns = [
      { group: [...group, "../*"], message: `src/${directory} may import only from lower layers.` },
    ];
    return {
      files: [`src/${directory}/**`],
      rules: { "no-restricted-imports": ["error", { patterns }] },
    };
  }),
);

module.exports = defineConfig([
  { ignores: ["server", "**/dist", "**/.expo", "ios", "android", "src/api/schema.d.ts"] },
  expoConfig,
  layerConfigs,
  // Playwright reads a fixture's dependencies from its destructuring pattern, which may be empty.
  {
    files: ["e2e/**"],
    rules: { "no-empty-pattern": ["error", { allowObjectPatternsAsParameters: true }] },
  },
]);
