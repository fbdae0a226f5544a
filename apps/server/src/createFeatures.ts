import type { AppRouters } from './createApp';
import type { Services } from './createServices';
import { createAuth } from './features/auth/createAuth';
import { createHealthRouter } from './features/health/routes';
import { createLeaguesRouter } from './features/leagues/routes';
import { createLineupRouter } from './features/lineup/routes';
import { createMarketRouter } from './features/market/routes';
import { createNewsImportJob } from './features/news/importNews';
import { createNewsRouter } from './features/news/routes';
import { createNotifications } from './features/notifications/createNotifications';
import { createPlayersRouter } from './features/players/routes';
import { createRoundPruningJob } from './features/retention/pruneRounds';
import { createPoller } from './features/scores/poller/poller';
import { createEventsRouter, createScoresRouter } from './features/scores/routes';
import { createSynchronizationJobs } from './features/scores/synchronization';
import { createTeamsRouter } from './features/teams/routes';
import type { Job } from './shared/jobs';
import { createLeaderElection } from './shared/leaderElection';

interface Features extends AppRouters {
  jobs: Job[];
}

export function createFeatures(services: Services): Features {
  const { config, database, liveRound, logger, playerMarket, scoreStream } = services;
  const connectionOptions = { databaseUrl: config.databaseUrl, logger };
  const auth = createAuth(services);
  const notifications = createNotifications(services);
  const leaderJobs = [
    createPoller({
      ...services,
      database: services.scoresDatabase,
      onEvents: notifications.onEvents,
    }),
    createNewsImportJob(services),
    createRoundPruningJob(services),
    auth.pruneJob,
    ...notifications.leaderJobs,
  ];
  return {
    rawRouters: [
      createScoresRouter(liveRound, scoreStream),
      createPlayersRouter(playerMarket),
      createNewsRouter(database),
    ],
    routers: [
      createHealthRouter(database),
      createMarketRouter(liveRound),
      createEventsRouter(liveRound),
      createTeamsRouter(services),
      auth.router,
      createLeaguesRouter(services, auth.requireSession),
      createLineupRouter(services, auth.requireSession),
      notifications.router,
    ],
    jobs: [
      ...createSynchronizationJobs(liveRound, connectionOptions),
      ...notifications.jobs,
      createLeaderElection(connectionOptions, leaderJobs),
    ],
  };
}
