import { spawn, type ChildProcess } from "node:child_process";
import { once } from "node:events";
import { connect } from "node:net";
import { setTimeout as sleep } from "node:timers/promises";
import { fileURLToPath } from "node:url";
import { DEV_ENCRYPTION_KEY } from "./database";
import { findFreePort, LOOPBACK_HOST } from "./network";

const SERVER_DIRECTORY = fileURLToPath(new URL("..", import.meta.url));

export type ListeningProcess = {
  child: ChildProcess;
  port: number;
  stop: (signal?: NodeJS.Signals) => Promise<void>;
};

async function isPortOpen(port: number): Promise<boolean> {
  const socket = connect(port, LOOPBACK_HOST);
  try {
    await once(socket, "connect");
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}

/** Spawns `command` and resolves when it accepts connections on `port`. */
export async function startListeningProcess(
  port: number,
  command: string,
  args: string[],
  environment: NodeJS.ProcessEnv = {},
): Promise<ListeningProcess> {
  const child = spawn(command, args, {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, ...environment },
    stdio: ["ignore", "ignore", "pipe"],
  });
  let errorOutput = "";
  child.stderr.on("data", (chunk: Buffer) => (errorOutput += chunk.toString()));
  await once(child, "spawn");
  const exit = once(child, "exit");

  while (!(await isPortOpen(port))) {
    if (child.exitCode !== null) {
      throw new Error(`${command} exited with status ${child.exitCode}: ${errorOutput}`);
    }
    await sleep(50);
  }
  return {
    child,
    port,
    async stop(signal) {
      child.kill(signal);
      await exit;
    },
  };
}

export type ServerProcess = ListeningProcess & { url: string };

/** Runs the production build in a process of its own. */
export async function startServerProcess(environment: NodeJS.ProcessEnv): Promise<ServerProcess> {
  const port = await findFreePort();
  const server = await startListeningProcess(port, process.execPath, ["dist/main.js"], {
    ENCRYPTION_KEY: DEV_ENCRYPTION_KEY,
    HOST: LOOPBACK_HOST,
    PORT: String(port),
    ...environment,
  });
  return { ...server, url: `http://${LOOPBACK_HOST}:${port}` };
}
