import { once } from "node:events";
import { getErrorMessage } from "@/errors";

/** Runs an entry point. A failure prints one line and exits with status 1. */
export async function runEntryPoint(main: () => Promise<void>): Promise<void> {
  try {
    await main();
  } catch (error) {
    console.error(getErrorMessage(error));
    process.exit(1);
  }
}

export async function waitForShutdownSignal(): Promise<void> {
  await Promise.race([once(process, "SIGINT"), once(process, "SIGTERM")]);
}
