import { attendance } from './attendance';
import { auth } from './auth';
import { changes } from './changes';
import { common } from './common';
import { errors } from './errors';
import { history } from './history';
import { home } from './home';
import { live } from './live';
import { medical } from './medical';
import { members } from './members';
import { players } from './players';
import { responses } from './responses';
import { rosterImport } from './roster-import';
import { sessions } from './sessions';
import { settings } from './settings';
import { teams } from './teams';
import { tours } from './tours';

export const es = {
  attendance,
  auth,
  changes,
  common,
  errors,
  history,
  home,
  live,
  medical,
  members,
  players,
  responses,
  rosterImport,
  sessions,
  settings,
  teams,
  tours,
};
