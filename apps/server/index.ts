import { parseConfig, productionConfigSchema } from "./config";
import { startEngines } from "./inference/start-engines";
import { createLogger } from "./logger";
import { runServer } from "./run-server";
import { runEntryPoint } from "./startup-error";

await runEntryPoint(async () => {
  const config = parseConfig(productionConfigSchema, process.env);
  await runServer(config, {
    logger: createLogger(config.LOG_LEVEL),
    provider: { issuer: config.OIDC_ISSUER, clientId: config.OIDC_CLIENT_ID },
    receiptVerifier: null,
    startEngines,
  });
});
