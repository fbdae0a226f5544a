import app from './app.json';
import auth from './auth.json';
import backup from './backup.json';
import common from './common.json';
import compare from './compare.json';
import corrections from './corrections.json';
import errors from './errors.json';
import groups from './groups.json';
import knockouts from './knockouts.json';
import leagues from './leagues.json';
import lineup from './lineup.json';
import myTeam from './myTeam.json';
import news from './news.json';
import notifications from './notifications.json';
import partials from './partials.json';
import round from './round.json';
import settings from './settings.json';
import sharing from './sharing.json';
import teams from './teams.json';

export const ptBR = {
  app,
  auth,
  backup,
  common,
  compare,
  corrections,
  errors,
  groups,
  knockouts,
  leagues,
  lineup,
  myTeam,
  news,
  notifications,
  partials,
  round,
  settings,
  sharing,
  teams,
};
