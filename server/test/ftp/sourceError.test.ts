import { FTPError } from "basic-ftp";
import { expect, test } from "vitest";
import { classifyFtpError } from "@/ftp/sourceError";

test.for([
  ["login", "530 Login incorrect.", "login_refused"],
  ["login", "530 Login authentication failed", "login_refused"],
  ["login", "530 Non-anonymous sessions must use encryption.", "tls_required"],
  ["login", "421 Sorry, cleartext sessions and weak ciphers are not accepted", "tls_required"],
  ["login", "550 SSL/TLS required on the control channel", "tls_required"],
  ["login", "530 Sorry, the maximum number of clients (2) are connected", "connection_limit"],
  ["greeting", "421 There are too many connected users", "connection_limit"],
  ["tls", "530 Please login with USER and PASS.", "tls_unsupported"],
  ["tls", "500 This security scheme is not implemented", "tls_unsupported"],
  ["basePath", "550 Failed to change directory.", "base_path_missing"],
])("at the %s stage, %j means %s", ([stage, message, expectedReason]) => {
  const reply = new FTPError({ code: parseInt(message), message });
  expect(classifyFtpError(reply, stage).reason).toBe(expectedReason);
});
