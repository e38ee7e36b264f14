import { mkdir } from "node:fs/promises";
import { FtpSrv } from "ftp-srv";
import { createLogger } from "@/logger";
import { LOOPBACK_HOST } from "./network";

export const FTP_LOGIN = { username: "buoy", password: "drifter" };

export type FtpStandIn = { port: number; stop: () => Promise<void> };

/** Serves `rootDirectory` on loopback, without TLS. */
export async function startFtpStandIn(rootDirectory: string, port: number): Promise<FtpStandIn> {
  await mkdir(rootDirectory, { recursive: true });
  const server = new FtpSrv({
    url: `ftp://${LOOPBACK_HOST}:${port}`,
    pasv_url: LOOPBACK_HOST,
    pasv_min: 20_000,
    pasv_max: 29_999,
    log: createLogger("silent"),
  });
  server.on("login", ({ username, password }, resolve, reject) => {
    const isValid = username === FTP_LOGIN.username && password === FTP_LOGIN.password;
    if (isValid) resolve({ root: rootDirectory });
    else reject(new Error("Login incorrect"));
  });
  await server.listen();
  return {
    port,
    async stop() {
      await server.close();
    },
  };
}
