import { networkInterfaces } from "node:os";
import { concurrently } from "concurrently";

const PHONE_PORT = 8081;
const PREVIEW_PORT = 8082;

const apiPort = process.env.PORT ?? "3000";
const lanAddress =
  Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === "IPv4" && !entry.internal)?.address ?? "localhost";

console.log(`Browser preview:   http://localhost:${PREVIEW_PORT}`);
console.log(`Development build: http://${lanAddress}:${PHONE_PORT}`);
console.log(`API:               http://${lanAddress}:${apiPort}\n`);

const { result } = concurrently(
  [
    {
      name: "server",
      cwd: "server",
      command: `npm run --silent dev -- ${process.argv.includes("--empty") ? "--empty" : ""}`,
    },
    {
      name: "phone",
      command: `expo start --dev-client --offline --port ${PHONE_PORT}`,
      env: { EXPO_PUBLIC_SERVER_URL: `http://${lanAddress}:${apiPort}` },
    },
    {
      name: "preview",
      command: `expo start dev --offline --port ${PREVIEW_PORT}`,
      env: { EXPO_PUBLIC_API_PORT: apiPort, EXPO_UNSTABLE_HEADLESS: "1" },
    },
  ],
  { killOthersOn: ["failure", "success"] },
);

result.catch(() => process.exit(1));
