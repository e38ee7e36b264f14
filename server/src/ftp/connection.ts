import { isIP } from "node:net";
import { Client } from "basic-ftp";
import { resolveAllowedAddress } from "@/ftp/addresses";
import { classifyFtpError, type SessionStage } from "@/ftp/sourceError";

const IMPLICIT_TLS_PORT = 990;

export type FtpOptions = {
  host: string;
  port: number;
  username: string;
  password: string;
  useTls: boolean;
  basePath: string;
  /** The longest wait for a reply or for the next bytes of a transfer. */
  timeoutMs: number;
};

export type FtpConnection = {
  client: Client;
  /** `FtpOptions.basePath` as an absolute path. */
  baseDirectory: string;
};

/** Logs in and enters the base path. Throws only `SourceError`. */
export async function openFtpConnection(options: FtpOptions): Promise<FtpConnection> {
  const { host, port, useTls, basePath } = options;
  const client = new Client(options.timeoutMs);
  const tlsOptions = { host, servername: isIP(host) ? undefined : host };
  const isImplicitTls = useTls && port === IMPLICIT_TLS_PORT;
  let stage: SessionStage = "greeting";
  try {
    const address = await resolveAllowedAddress(host);
    if (isImplicitTls) await client.connectImplicitTLS(address, port, tlsOptions);
    else await client.connect(address, port);

    stage = "tls";
    if (useTls && !isImplicitTls) await client.useTLS(tlsOptions);

    stage = "login";
    await client.login(options.username, options.password);
    await client.useDefaultSettings();

    stage = "basePath";
    await client.cd(basePath);
    return { client, baseDirectory: basePath.startsWith("/") ? basePath : await client.pwd() };
  } catch (error) {
    client.close();
    throw classifyFtpError(error, stage);
  }
}
