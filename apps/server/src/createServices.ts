import { Registry } from 'prom-client';
import { createPlayerMarket, type PlayerMarket } from './features/players/service';
import { createLiveRound, type LiveRound } from './features/scores/liveRound';
import { createScoreStream, type ScoreStream } from './features/scores/scoreStream';
import { createRecordLoader, type RecordLoader } from './features/teams/recordLoader';
import { createTeamRoundService, type TeamRoundService } from './features/teams/teamRoundService';
import { createAccountClient, type AccountClient } from './game/account/accountClient';
import { createGameClient, type GameClient } from './game/client';
import { createGameTransport, type GameTransport } from './game/transport';
import type { Config } from './shared/config';
import { createDatabase, type Database } from './shared/database';
import type { Logger } from './shared/logger';
import { createRateLimiter } from './shared/rateLimiter';

const ADDRESS_LIMIT_WINDOW_SECONDS = 5 * 60;
/** One connection stores polls, and one reads them. */
const SCORES_POOL_SIZE = 2;

/** What the features of one replica share. */
export interface Services {
  config: Config;
  logger: Logger;
  metrics: Registry;
  database: Database;
  /** A second pool, so that live scores never wait behind a burst of team queries. */
  scoresDatabase: Database;
  transport: GameTransport;
  game: GameClient;
  accountClient: AccountClient;
  liveRound: LiveRound;
  scoreStream: ScoreStream;
  playerMarket: PlayerMarket;
  loadRecords: RecordLoader;
  teamRounds: TeamRoundService;
}

export function createServices(config: Config, logger: Logger): Services {
  const metrics = new Registry();
  const database = createDatabase(config.databaseUrl, config.databasePoolSize, logger);
  const scoresDatabase = createDatabase(config.databaseUrl, SCORES_POOL_SIZE, logger);
  const addressLimiter = createRateLimiter(database, {
    name: 'uncached game requests per address',
    limit: config.gameRequestsPerAddress,
    windowSeconds: ADDRESS_LIMIT_WINDOW_SECONDS,
  });
  const transport = createGameTransport({ config, metrics, addressLimiter });
  const game = createGameClient(transport);
  const liveRound = createLiveRound({ database: scoresDatabase, logger, metrics });
  const loadRecords = createRecordLoader({ database, game, logger });
  return {
    config,
    logger,
    metrics,
    database,
    scoresDatabase,
    transport,
    game,
    liveRound,
    loadRecords,
    accountClient: createAccountClient({ config, transport }),
    scoreStream: createScoreStream({ liveRound, metrics }),
    playerMarket: createPlayerMarket({ database, game, liveRound, logger }),
    teamRounds: createTeamRoundService(liveRound, loadRecords),
  };
}
