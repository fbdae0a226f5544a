import type { AccountClient } from '../../game/account/accountClient';
import { createSignInClient } from '../../game/account/signInClient';
import type { GameTransport } from '../../game/transport';
import type { Config } from '../../shared/config';
import type { Database } from '../../shared/database';
import type { Router } from '../../shared/http/router';
import { createPeriodicJob, type Job } from '../../shared/jobs';
import type { Logger } from '../../shared/logger';
import { createAccountRefresher } from './accountRefresher';
import { deleteExpiredSessions, deleteOrphanedAccounts } from './repository';
import { createAuthRouter } from './routes';
import { createAuthService } from './service';
import { createSessionMiddleware, type SessionMiddleware } from './sessionMiddleware';

const PRUNE_INTERVAL_MS = 60 * 60_000;

interface Auth {
  router: Router;
  requireSession: SessionMiddleware;
  /** For the leader only. */
  pruneJob: Job;
}

interface AuthDependencies {
  config: Config;
  database: Database;
  logger: Logger;
  transport: GameTransport;
  accountClient: AccountClient;
}

export function createAuth(dependencies: AuthDependencies): Auth {
  const { config, database, logger, transport, accountClient } = dependencies;
  const encryptionKey = config.tokenEncryptionKey;
  const signInClient = createSignInClient({ config, transport });
  const refreshAccount = createAccountRefresher({ database, encryptionKey, signInClient });
  const requireSession = createSessionMiddleware({ database, encryptionKey, refreshAccount });
  const service = createAuthService({ config, database, signInClient, accountClient });
  const pruneJob = createPeriodicJob(
    { name: 'prune sessions', intervalMs: PRUNE_INTERVAL_MS, logger },
    async () => {
      await deleteExpiredSessions(database);
      await deleteOrphanedAccounts(database);
    },
  );
  return { router: createAuthRouter(service, requireSession), requireSession, pruneJob };
}
