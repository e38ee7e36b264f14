import { writeFile } from "node:fs/promises";
import { join } from "node:path";
import { FTP_LOGIN } from "./ftpStandIn";
import { findFreePort, LOOPBACK_HOST } from "./network";
import { startListeningProcess } from "./processes";

/** vsftpd can check the password of the anonymous user without a system account. */
export const VSFTPD_LOGIN = { username: "anonymous", password: FTP_LOGIN.password };

/** Starts a read-only vsftpd on loopback. It does not chroot, so FTP paths are local paths. */
export async function startVsftpd(
  workingDirectory: string,
  extraOptions: Record<string, string | number> = {},
) {
  const port = await findFreePort();
  const passwordPath = join(workingDirectory, "vsftpd.passwords");
  const configPath = join(workingDirectory, "vsftpd.conf");
  const options = {
    listen: "YES",
    listen_address: LOOPBACK_HOST,
    listen_port: port,
    run_as_launching_user: "YES",
    seccomp_sandbox: "NO",
    anonymous_enable: "YES",
    anon_world_readable_only: "NO",
    secure_email_list_enable: "YES",
    email_password_file: passwordPath,
    ...extraOptions,
  };
  await writeFile(passwordPath, `${VSFTPD_LOGIN.password}\n`);
  await writeFile(
    configPath,
    Object.entries(options).map(([key, value]) => `${key}=${value}\n`),
  );
  return startListeningProcess(port, "vsftpd", [configPath], {
    PATH: `${process.env.PATH}:/usr/sbin`,
  });
}
