import { register } from "tsx/esm/api";

// On Node 20, a worker thread does not inherit the TypeScript loader of its parent.
register();
await import("../src/backgroundWorker.ts");
