import { FTPError } from "basic-ftp";

/** Fixed texts for the app's users. A remote server's reply is never part of them. */
const MESSAGES = {
  login_refused: "The server refused this username or password.",
  undecryptable_password:
    "The saved password can’t be read because the server’s ENCRYPTION_KEY has changed. Restore that key or enter the password again.",
  host_not_found: "No server with this host name was found.",
  link_local_address: "Link-local addresses can’t be used as a source.",
  connection_refused: "The server refused the connection. Check the host and port.",
  connection_limit: "The server has too many connections right now.",
  connection_lost: "The connection to the server was lost.",
  timeout: "The server didn’t answer in time. Check the host, port and firewall.",
  not_ftp: "The server at this host and port didn’t answer as an FTP server.",
  tls_required: "This server requires TLS. Turn on Use TLS.",
  tls_unsupported: "This server doesn’t offer TLS. Enable it on the server, or turn off Use TLS.",
  tls_failed: "The TLS handshake with the server failed.",
  certificate_invalid:
    "The server’s TLS certificate isn’t trusted, has expired or names another host.",
  base_path_missing: "The base path doesn’t exist, or this user can’t open it.",
  data_connection_failed:
    "The login worked, but the data connection failed. Check that the server’s passive ports are open.",
};

export type SourceErrorReason = keyof typeof MESSAGES;

export class SourceError extends Error {
  readonly status: "auth_failed" | "unreachable";

  constructor(readonly reason: SourceErrorReason) {
    super(MESSAGES[reason]);
    this.status = reason === "login_refused" ? "auth_failed" : "unreachable";
  }
}

export type SessionStage = "greeting" | "tls" | "login" | "basePath" | "transfer";

const CONNECTION_LIMIT_PATTERN = /too many|maximum|limit|already connected|try (again )?later/i;
const TLS_PATTERN = /\b(TLS|SSL)|encrypt|cleartext/i;

/** Reply codes alone are ambiguous: 530 also means "TLS required" and "too many connections". */
function classifyReply({ code, message }: FTPError, stage: SessionStage): SourceErrorReason {
  if (stage === "basePath" && code !== 421) return "base_path_missing";
  if (CONNECTION_LIMIT_PATTERN.test(message)) return "connection_limit";
  if (stage === "tls") return "tls_unsupported";
  if (stage === "transfer") return "data_connection_failed";
  if (TLS_PATTERN.test(message)) return "tls_required";
  if (code === 421) return "connection_limit";
  return stage === "login" && (code === 530 || code === 430) ? "login_refused" : "not_ftp";
}

function classifySocketError(error: Error, stage: SessionStage): SourceErrorReason {
  const description = `${"code" in error ? String(error.code) : ""} ${error.message}`;
  if (/ENOTFOUND|EAI_AGAIN/.test(description)) return "host_not_found";
  if (/data (connection|socket)|transfer strategies/.test(description)) {
    return "data_connection_failed";
  }
  if (/ECONNREFUSED/.test(description)) return "connection_refused";
  if (/timeout|ETIMEDOUT|UNREACH/i.test(description)) return "timeout";
  if (/cert/i.test(description)) return "certificate_invalid";
  if (stage === "tls" || /ERR_SSL/.test(description)) return "tls_failed";
  return stage === "greeting" ? "not_ftp" : "connection_lost";
}

export function classifyFtpError(error: unknown, stage: SessionStage): SourceError {
  if (error instanceof SourceError) return error;
  if (error instanceof FTPError) return new SourceError(classifyReply(error, stage));
  if (error instanceof Error) return new SourceError(classifySocketError(error, stage));
  return new SourceError("connection_lost");
}
