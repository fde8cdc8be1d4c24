import { expect } from '@playwright/test';

import { createTeams, markArrivals } from '../support/arrangements';
import { API_URL } from '../support/environment';
import { disconnectPhone } from '../support/phone';
import { test } from './fixtures';

const ADMIN = ['admin'];
const MANAGERS = [...ADMIN, 'headCoach'];
const STAFF = [...MANAGERS, 'coach'];
const EVERYONE = [...STAFF, 'family'];

// `isOnline` marks a route that loads from the server, and so has loading and error states.
const ROUTES = [
  { name: 'home', path: '/', roles: EVERYONE, hasEmptyState: true },
  { name: 'sessions', path: '/sessions', roles: EVERYONE, hasEmptyState: true },
  { name: 'session-new', path: '/sessions/new', roles: MANAGERS, hasEmptyState: true },
  { name: 'session-responses', path: '/sessions/:session', roles: EVERYONE },
  { name: 'session-teams', path: '/sessions/:session?tab=teams', roles: EVERYONE },
  { name: 'session-live', path: '/sessions/:session?tab=live', roles: EVERYONE },
  { name: 'session-attendance', path: '/sessions/:session/attendance', roles: STAFF },
  { name: 'session-edit', path: '/sessions/:seriesSession/edit', roles: MANAGERS },
  { name: 'session-cancel', path: '/sessions/:seriesSession/cancel', roles: MANAGERS },
  { name: 'session-cancelled', path: '/sessions/:cancelledSession', roles: EVERYONE },
  { name: 'session-older', path: '/sessions/:olderSession', roles: EVERYONE, isOnline: true },
  { name: 'players', path: '/players', roles: STAFF, hasEmptyState: true },
  { name: 'player', path: '/players/:allergicPlayer', roles: STAFF, isOnline: true },
  { name: 'player-new', path: '/players/new', roles: ADMIN },
  { name: 'player-edit', path: '/players/:allergicPlayer/edit', roles: ADMIN },
  { name: 'player-import', path: '/players/import', roles: ADMIN },
  { name: 'history', path: '/history', roles: STAFF, hasEmptyState: true, isOnline: true },
  { name: 'tours', path: '/tours', roles: EVERYONE, hasEmptyState: true },
  { name: 'tour', path: '/tours/:tour', roles: EVERYONE },
  { name: 'tour-new', path: '/tours/new', roles: ADMIN },
  { name: 'tour-edit', path: '/tours/:tour/edit', roles: ADMIN },
  { name: 'tour-traveler', path: '/tours/:tour/travelers/:child', roles: EVERYONE },
  { name: 'tour-receipt', path: '/tours/:tour/travelers/:child/receipt', roles: EVERYONE },
  { name: 'file', path: '/files/:file', roles: EVERYONE, isOnline: true },
  { name: 'medical', path: '/medical', roles: EVERYONE, hasEmptyState: true },
  { name: 'changes', path: '/changes', roles: EVERYONE },
  { name: 'members', path: '/members', roles: ADMIN, isOnline: true },
  { name: 'member', path: '/members/:member', roles: ADMIN, isOnline: true },
  { name: 'member-invite', path: '/members/invite', roles: ADMIN },
  { name: 'settings', path: '/settings', roles: EVERYONE, isOnline: true },
  { name: 'settings-division', path: '/settings/division', roles: ADMIN, hasEmptyState: true },
  { name: 'settings-profile', path: '/settings/profile', roles: EVERYONE },
  { name: 'settings-password', path: '/settings/password', roles: EVERYONE, isOnline: true },
  { name: 'settings-deactivate', path: '/settings/deactivate', roles: EVERYONE },
  { name: 'not-found', path: '/unknown', roles: EVERYONE },
];

/** Seeds a full division. Returns it with a function that fills a route's path in with its ids. */
async function seedPopulatedDivision(seedVariant) {
  const division = await seedVariant({ pastSessionCount: 12, hasTours: true });
  const { blue } = await createTeams(division);
  await markArrivals(division.coach, blue, 12);
  const { trainingSessions, tours } = await division.family.getSnapshot();
  const ids = {
    session: blue.sessionId,
    seriesSession: trainingSessions.find((session) => session.seriesId).id,
    cancelledSession: trainingSessions.find((session) => session.status === 'cancelled').id,
    olderSession: (await division.admin.sendRequest('GET', '/sessions')).trainingSessions.at(-1).id,
    allergicPlayer: (await division.admin.findPlayer('Eli Novak')).id,
    child: tours[0].receipts[0].playerId,
    tour: tours[0].id,
    file: tours[0].receipts[0].fileKey,
    member: division.family.memberId,
  };
  return { division, resolvePath: (route) => route.path.replace(/:(\w+)/g, (_, key) => ids[key]) };
}

for (const role of EVERYONE) {
  const allowedRoutes = ROUTES.filter((route) => route.roles.includes(role));

  test(`populated and denied routes for ${role}`, async ({
    seedVariant,
    openPhone,
    captureScreen,
    messages,
  }) => {
    const { division, resolvePath } = await seedPopulatedDivision(seedVariant);
    const phone = await openPhone(division[role]);
    for (const route of ROUTES) {
      const isDenied = !allowedRoutes.includes(route);
      await phone.goto(resolvePath(route));
      await captureScreen(phone, `${isDenied ? 'denied' : 'populated'}/${role}-${route.name}`);
      await expect(phone.getByRole('heading', { name: messages.errors.denied.title })).toBeVisible({
        visible: isDenied,
      });
    }
  });

  test(`empty routes for ${role}`, async ({ seedVariant, openPhone, captureScreen }) => {
    const phone = await openPhone((await seedVariant({ isEmpty: true }))[role]);
    for (const route of allowedRoutes.filter(({ hasEmptyState }) => hasEmptyState)) {
      await phone.goto(route.path);
      await captureScreen(phone, `empty/${role}-${route.name}`);
    }
  });

  test(`offline routes for ${role}`, async ({ seedVariant, openPhone, captureScreen }) => {
    const { division, resolvePath } = await seedPopulatedDivision(seedVariant);
    const phone = await openPhone(division[role]);
    await disconnectPhone(phone);
    for (const route of allowedRoutes) {
      await phone.goto(resolvePath(route));
      await captureScreen(phone, `offline/${role}-${route.name}`);
    }
  });
}

const HANDLER_BY_STATE = {
  loading: () => undefined,
  error: (request) => request.fulfill({ status: 500, json: { code: 'server_error', detail: '' } }),
};

for (const [state, handleRequest] of Object.entries(HANDLER_BY_STATE)) {
  test(`${state} routes`, async ({ seedVariant, openPhone, captureScreen }) => {
    const { division, resolvePath } = await seedPopulatedDivision(seedVariant);
    const phone = await openPhone(division.admin);
    await phone.route(`${API_URL}/**`, handleRequest);
    for (const route of ROUTES.filter(({ isOnline }) => isOnline)) {
      await phone.goto(resolvePath(route));
      await captureScreen(phone, `${state}/admin-${route.name}`, {
        isLoading: state === 'loading',
      });
    }
  });
}
