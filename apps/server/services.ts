import { createAccountService, type AccountService } from "./account/service";
import { createTokenService, type TokenService } from "./auth/tokens";
import type { Clock } from "./clock";
import type { Database } from "./database/connection";
import type { Engines } from "./inference/engines";
import type { Logger } from "./logger";
import { createSessionService, type SessionService } from "./sessions/service";
import { createSummaryQueue, type SummaryQueue } from "./summaries/queue";
import { createTranslationService } from "./translation/service";
import type { TranslationService } from "./translation/types";
import { createQuotaService, type QuotaService } from "./usage/quota";

export interface ServiceDependencies {
  database: Database;
  engines: Engines;
  clock: Clock;
  logger: Logger;
  /** Secret for the hash that outlives a deleted account. */
  identityHashKey: string;
  maxLiveSessions: number;
}

export interface Services extends ServiceDependencies {
  tokenService: TokenService;
  quotaService: QuotaService;
  sessionService: SessionService;
  accountService: AccountService;
  translationService: TranslationService;
  summaryQueue: SummaryQueue;
}

export function createServices(dependencies: ServiceDependencies): Services {
  const { database, engines, clock, logger } = dependencies;
  const quotaService = createQuotaService(database, clock);
  const sessionService = createSessionService({
    ...dependencies,
    quotaService,
    // Bound late: the queue needs the translation service, which needs this service.
    enqueueSummary: (sessionId) => summaryQueue.enqueueSummary(sessionId),
  });
  const translationService = createTranslationService({ engines, sessionGate: sessionService });
  const summaryQueue: SummaryQueue = createSummaryQueue({ database, engines, translationService, logger });
  return {
    ...dependencies,
    tokenService: createTokenService(database, clock),
    quotaService,
    sessionService,
    accountService: createAccountService({ ...dependencies, quotaService, sessionService }),
    translationService,
    summaryQueue,
  };
}
