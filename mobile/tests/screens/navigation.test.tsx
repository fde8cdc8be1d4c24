import { readdirSync } from 'node:fs';

import { act, screen } from 'expo-router/testing-library';

import { TAB_ROLE } from '@/components/ui/touchable';
import { en } from '@/i18n/en';
import { ALLERGY, buildTeam } from '@tests/support/division';
import {
  advanceScreenTime,
  APP_DIRECTORY,
  preparePhone,
  renderApp,
} from '@tests/support/render-app';

const PARAMETERS = {
  sessionId: 'session-1',
  playerId: 'ada',
  tourId: 'tour-1',
  memberId: 'coach',
  fileKey: 'file-1',
};

const BODY_BY_PATH = {
  '/account': {
    email: 'sam@example.com',
    displayName: 'Sam',
    phone: '',
    language: 'en',
    sessionEmailsEnabled: true,
    hasPassword: true,
    requiresCurrentPassword: true,
    memberships: [],
  },
  '/members': [
    {
      id: 'coach',
      displayName: 'Sam coach',
      email: 'coach@example.com',
      phone: '',
      role: 'coach',
      state: 'active',
      invitedAt: null,
      playerIds: [],
    },
  ],
  '/attendance/history': {
    sessions: [{ id: 'past', startsAt: '2027-01-09T10:00:00Z', arrivedCount: 4, playerCount: 5 }],
    missedLastThreePlayerIds: ['ben'],
  },
  '/players/ada/attendance': {
    attendedCount: 1,
    sessionCount: 1,
    recentSessions: [{ sessionId: 'past', startsAt: '2027-01-09T10:00:00Z', attended: true }],
  },
};

const ROUTES = [
  ['/sign-in', undefined, en.auth.emailLink],
  ['/magic', undefined, en.auth.pasteLink.title],
  ['/+not-found', 'family', en.errors.notFound.title],
  ['/', 'coach', 'Top pitch'],
  ['/', 'family', 'Ada'],
  ['/changes', 'family', en.changes.empty.title],
  ['/files/[fileKey]?title=Passport', 'family', 'Passport'],
  ['/history', 'coach', en.history.average],
  ['/medical', 'coach', 'Dr Rao'],
  ['/members', 'admin', 'Sam coach'],
  ['/members/invite', 'admin', en.members.invitePeople],
  ['/members/[memberId]', 'admin', 'Sam coach'],
  ['/players', 'coach', 'Eli'],
  ['/players/import', 'admin', en.rosterImport.title],
  ['/players/new', 'admin', en.players.newPlayer],
  ['/players/[playerId]', 'coach', ALLERGY],
  ['/players/[playerId]/edit', 'admin', en.players.editPlayer],
  ['/sessions', 'family', 'Top pitch'],
  ['/sessions/new', 'head_coach', en.sessions.newSession],
  ['/sessions/[sessionId]', 'head_coach', 'Eli'],
  ['/sessions/[sessionId]?tab=teams', 'head_coach', en.teams.bibs.blue],
  ['/sessions/[sessionId]?tab=live', 'head_coach', 'Tackling'],
  ['/sessions/[sessionId]/attendance', 'coach', 'Eli'],
  ['/sessions/[sessionId]/cancel', 'head_coach', en.sessions.cancel.action],
  ['/sessions/[sessionId]/edit', 'head_coach', en.sessions.edit],
  ['/settings', 'admin', en.auth.signOut],
  ['/settings/deactivate', 'family', en.settings.deactivate.title],
  ['/settings/division', 'admin', en.settings.division.title],
  ['/settings/password', 'family', en.settings.password.title],
  ['/settings/profile', 'family', en.settings.profile.title],
  ['/tours', 'family', 'Cardiff'],
  ['/tours/new', 'admin', en.tours.newTour],
  ['/tours/[tourId]', 'head_coach', 'Cardiff'],
  ['/tours/[tourId]', 'family', 'Passport'],
  ['/tours/[tourId]/edit', 'admin', en.tours.editTour],
  ['/tours/[tourId]/travelers/[playerId]', 'head_coach', 'Passport'],
  ['/tours/[tourId]/travelers/[playerId]/receipt', 'family', en.tours.receipts.send],
] as const;

describe('routes', () => {
  it('are all listed in ROUTES', () => {
    const routes = readdirSync(APP_DIRECTORY, { recursive: true, encoding: 'utf8' })
      .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
      .map((file) => `/${file.replace(/\(\w+\)\/|\/?index|\.tsx$/g, '')}`);

    expect(new Set(ROUTES.map(([route]) => route.split('?')[0]))).toEqual(new Set(routes));
  });

  it.each(ROUTES)('%s opens for role %s and shows "%s"', async (route, role, expectedText) => {
    const teams = [buildTeam('blue', ['ada', 'ben']), buildTeam('red', ['cai', 'dev'])];
    const phone = await preparePhone(role, { session: { teams } });
    for (const [path, body] of Object.entries(BODY_BY_PATH)) {
      phone.handlerByPath.set(path, () => Response.json(body));
    }
    phone.handlerByPath.set(
      '/files/file-1',
      () => new Response('image content', { headers: { 'Content-Type': 'image/png' } }),
    );

    await renderApp(
      phone,
      route.replace(/\[(\w+)\]/g, (_match, name) => PARAMETERS[name]),
    );

    expect(screen.getAllByText(expectedText, { exact: false })[0]).toBeOnTheScreen();
  });

  it("deny a family its own child's health record", async () => {
    await renderApp(await preparePhone('family'), '/players/ada');

    expect(screen.getByRole('heading', { name: en.errors.denied.title })).toBeOnTheScreen();
  });
});

it.each([
  ['coach', ['index', 'sessions', 'players', 'tours', 'medical']],
  ['family', ['index', 'sessions', 'tours', 'medical']],
])('gives role %s the tabs %j', async (role, expectedTabs) => {
  await renderApp(await preparePhone(role));

  const tabs = Object.entries(en.common.tabs).filter(([, name]) =>
    screen.queryByRole(TAB_ROLE, { name }),
  );
  expect(tabs.map(([key]) => key)).toEqual(expectedTabs);
});

it('opens the session of a tapped notification', async () => {
  const phone = await preparePhone('family');
  await renderApp(phone);

  act(
    () => void phone.device.events.emit('notificationTap', { sessionId: 'session-1', tab: 'live' }),
  );
  await advanceScreenTime();

  expect(screen).toHavePathnameWithParams('/sessions/session-1?tab=live');
});
