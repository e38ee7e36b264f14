import { execFileSync } from "node:child_process";
import { mkdirSync, mkdtempSync, rmSync, utimesSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { dirname, join } from "node:path";
import { describe, expect, onTestFinished } from "vitest";
import { waitUntilSynced } from "../../dev/apiClient";
import { FTP_LOGIN } from "../../dev/ftpStandIn";
import { findFreePort, LOOPBACK_HOST } from "../../dev/network";
import { startListeningProcess, startServerProcess } from "../../dev/processes";
import { startVsftpd, VSFTPD_LOGIN } from "../../dev/vsftpd";
import { buildBuoyInput, buildSourceInput, uploadArchive, uploadRows } from "../support/factories";
import { test as baseTest } from "../support/fixtures";

const test = baseTest.extend({
  /** A local directory with the `writeFile` method of the fake FTP server. */
  tree: async ({}, provide) => {
    const directory = mkdtempSync(join(tmpdir(), "neritic-ftp-"));
    await provide({
      directory,
      writeFile(path, content) {
        mkdirSync(dirname(join(directory, path)), { recursive: true });
        writeFileSync(join(directory, path), content);
      },
    });
    rmSync(directory, { recursive: true });
  },
});

/** Each launcher returns the source input for the server that it has started. */
async function launchVsftpd({ directory }, options) {
  const ftp = await startVsftpd(directory, options);
  onTestFinished(() => ftp.stop());
  return buildSourceInput(ftp, { basePath: directory, ...VSFTPD_LOGIN });
}

async function launchPyftpdlib({ directory }) {
  const port = await findFreePort();
  const { username, password } = FTP_LOGIN;
  const args = `-m pyftpdlib -i ${LOOPBACK_HOST} -p ${port} -u ${username} -P ${password} -d`;
  const ftp = await startListeningProcess(port, "/usr/bin/python3", [
    ...args.split(" "),
    directory,
  ]);
  onTestFinished(() => ftp.stop());
  return buildSourceInput(ftp);
}

async function launchVsftpdWithTls(tree) {
  const args = `req -x509 -newkey rsa:2048 -nodes -subj /CN=localhost -keyout key.pem -out cert.pem`;
  execFileSync("openssl", args.split(" "), { cwd: tree.directory, stdio: "ignore" });
  const input = await launchVsftpd(tree, {
    ssl_enable: "YES",
    allow_anon_ssl: "YES",
    force_anon_logins_ssl: "YES",
    force_anon_data_ssl: "YES",
    require_ssl_reuse: "YES",
    rsa_cert_file: join(tree.directory, "cert.pem"),
    rsa_private_key_file: join(tree.directory, "key.pem"),
  });
  return { ...input, host: "localhost", useTls: true };
}

async function addSourceAndBuoy(server, sourceInput) {
  server.now = new Date();
  return server.postBody("/buoys", buildBuoyInput(await server.postBody("/sources", sourceInput)));
}

describe.for([
  ["vsftpd (LIST)", launchVsftpd],
  ["pyftpdlib (MLSD)", launchPyftpdlib],
])("%s", ([, launchServer]) => {
  test("imports a tree", async ({ server, tree }) => {
    uploadArchive(tree, 300);
    const buoy = await addSourceAndBuoy(server, await launchServer(tree));
    await server.runSync();
    expect(await server.getReadings(buoy)).toHaveLength(300);
  });

  test.for([
    ["is not read again when its size and time are equal", 0, [1]],
    ["is read again after a rewrite within the same minute", 1, [2]],
  ])("a file %s", async ([, laterBySeconds, expected], { server, tree }) => {
    const buoy = await addSourceAndBuoy(server, await launchServer(tree));
    const minuteStartSeconds = Math.floor(Date.now() / 60_000) * 60;
    for (const [temperature, offsetSeconds] of [
      [1, 0],
      [2, laterBySeconds],
    ]) {
      const path = join(tree.directory, uploadRows(tree, [{ temp_c: temperature }]));
      utimesSync(path, 0, minuteStartSeconds + offsetSeconds);
      await server.runSync();
    }
    expect(await server.getTemperatures(buoy)).toEqual(expected);
  });

  test.for([
    [{ password: "wrong" }, "auth_failed", /username or password/],
    [{ basePath: "/missing" }, "unreachable", /base path/],
    [{ useTls: true }, "unreachable", /doesn’t offer TLS/],
  ])("%j is %s", async ([change, status, expectedMessage], { server, tree }) => {
    const result = await server.postBody("/sources/test", {
      ...(await launchServer(tree)),
      ...change,
    });
    expect(result).toMatchObject({ status, message: expect.stringMatching(expectedMessage) });
  });
});

test("imports a tree from vsftpd with a limit of 4 connections", async ({ server, tree }) => {
  uploadArchive(tree, 300);
  const buoy = await addSourceAndBuoy(server, await launchVsftpd(tree, { max_clients: 4 }));
  await server.runSync();
  expect(await server.getReadings(buoy)).toHaveLength(300);
});

describe("vsftpd that requires TLS with session reuse", () => {
  test("imports a tree when NODE_EXTRA_CA_CERTS trusts it", async ({
    databaseUrl,
    server,
    tree,
  }) => {
    uploadArchive(tree, 100);
    const buoy = await addSourceAndBuoy(server, await launchVsftpdWithTls(tree));
    const replica = await startServerProcess({
      DATABASE_URL: databaseUrl,
      NODE_EXTRA_CA_CERTS: join(tree.directory, "cert.pem"),
    });
    await waitUntilSynced(replica.url).finally(() => replica.stop());
    expect(await server.getReadings(buoy)).toHaveLength(100);
  });

  test.for([
    ["an untrusted certificate", true, /certificate/],
    ["a client without TLS", false, /requires TLS/],
  ])("%s is unreachable", async ([, useTls, expectedMessage], { server, tree }) => {
    const input = { ...(await launchVsftpdWithTls(tree)), useTls };
    expect(await server.postBody("/sources/test", input)).toMatchObject({
      status: "unreachable",
      message: expect.stringMatching(expectedMessage),
    });
  });
});
