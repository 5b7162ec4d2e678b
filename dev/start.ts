import concurrently from "concurrently";
import { parseArgs } from "node:util";

const { lan: isLan } = parseArgs({ options: { lan: { type: "boolean" } } }).values;
const apiPort = process.env.PORT ?? "3000";
const appPort = process.env.APP_PORT ?? "8081";

const { result } = concurrently(
  [
    {
      name: "server",
      command: "tsx dev/server/index.ts",
      env: {
        PORT: apiPort,
        HOST: isLan ? "0.0.0.0" : "127.0.0.1",
        ALLOWED_ORIGINS: `http://localhost:${appPort},http://127.0.0.1:${appPort}`,
      },
    },
    {
      name: "app",
      command: `expo start dev --port ${appPort} ${isLan ? "--lan --dev-client" : "--localhost"}`,
      env: {
        EXPO_PUBLIC_API_PORT: apiPort,
        EXPO_OFFLINE: "1",
        EXPO_NO_TELEMETRY: "1",
        EXPO_UNSTABLE_HEADLESS: "1",
        EXPO_NO_TYPESCRIPT_SETUP: "1",
      },
    },
  ],
  { prefixColors: ["magenta", "cyan"], killOthersOn: ["failure", "success"] },
);

console.log(`听懂 Tingdong: open http://localhost:${appPort}`);
result.catch(() => {
  process.exitCode = 1;
});
