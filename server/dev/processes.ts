import { spawn, type ChildProcess } from "node:child_process";
import { once } from "node:events";
import { connect } from "node:net";
import { createInterface } from "node:readline";
import { setTimeout as sleep } from "node:timers/promises";
import { fileURLToPath } from "node:url";
import { DEV_ENCRYPTION_KEY } from "./database";
import { LOOPBACK_HOST } from "./network";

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

async function spawnProcess(command: string, args: string[], environment: NodeJS.ProcessEnv) {
  const child = spawn(command, args, {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, ...environment },
    stdio: ["ignore", "pipe", "pipe"],
  });
  let errorOutput = "";
  child.stdout.resume();
  child.stderr.on("data", (chunk: Buffer) => (errorOutput += chunk.toString()));
  await once(child, "spawn");
  const exit = once(child, "exit");

  return {
    child,
    createExitError: () =>
      new Error(`${command} exited with status ${child.exitCode}: ${errorOutput}`),
    stop: async (signal?: NodeJS.Signals) => {
      child.kill(signal);
      await exit;
    },
  };
}

/** Spawns `command` and resolves when it accepts connections on `port`. */
export async function startListeningProcess(
  port: number,
  command: string,
  args: string[],
  environment: NodeJS.ProcessEnv = {},
): Promise<ListeningProcess> {
  const { child, createExitError, stop } = await spawnProcess(command, args, environment);
  while (!(await isPortOpen(port))) {
    if (child.exitCode !== null) throw createExitError();
    await sleep(50);
  }
  return { child, port, stop };
}

export type ServerProcess = ListeningProcess & { url: string };

/**
 * Runs the production build in a process of its own. The server chooses its port and logs it first,
 * because an FTP data listener can take a port that is chosen in advance.
 */
export async function startServerProcess(environment: NodeJS.ProcessEnv): Promise<ServerProcess> {
  const { child, createExitError, stop } = await spawnProcess(process.execPath, ["dist/main.js"], {
    ENCRYPTION_KEY: DEV_ENCRYPTION_KEY,
    HOST: LOOPBACK_HOST,
    PORT: "0",
    LOG_LEVEL: "info",
    ...environment,
  });
  const firstLogLine = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).once("line", resolve);
    child.once("close", () => reject(createExitError()));
  });
  const { port } = JSON.parse(firstLogLine) as { port: number };
  return { child, port, stop, url: `http://${LOOPBACK_HOST}:${port}` };
}
