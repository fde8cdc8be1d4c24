import { screen } from 'expo-router/testing-library';

import { AttendanceRow } from '@/components/attendance/attendance-row';
import { AttendanceScreen } from '@/components/attendance/attendance-screen';
import { Text } from '@/components/ui/text';
import { TAB_ROLE } from '@/components/ui/touchable';
import { en } from '@/i18n/en';
import { i18n } from '@/i18n/i18n';
import { NOW } from '@tests/support/division';
import {
  advanceScreenTime,
  preparePhone,
  pressControl,
  renderApp,
} from '@tests/support/render-app';
import { applyRemoteMutation, getMarks } from '@tests/support/test-phone';

/** Returns the real module, with the component `name` wrapped so that it records its renders. */
function mockRenderSpy(modulePath, name) {
  const actualModule = jest.requireActual(modulePath);
  return { ...actualModule, [name]: jest.fn(actualModule[name]) };
}

jest.mock('@/components/attendance/attendance-row', () =>
  mockRenderSpy('@/components/attendance/attendance-row', 'AttendanceRow'),
);
jest.mock('@/components/attendance/attendance-screen', () =>
  mockRenderSpy('@/components/attendance/attendance-screen', 'AttendanceScreen'),
);
jest.mock('@/components/ui/text', () => mockRenderSpy('@/components/ui/text', 'Text'));

const mockSetIsAwake = jest.fn();
jest.mock('expo-keep-awake', () => ({
  useKeepAwake: () =>
    jest.requireActual('react').useEffect(() => {
      mockSetIsAwake(true);
      return () => mockSetIsAwake(false);
    }, []),
}));

const ATTENDANCE_URL = '/sessions/session-1/attendance';
const LIVE_URL = '/sessions/session-1?tab=live';

it('lets a family answer from Home in one tap', async () => {
  const phone = await preparePhone('family');
  await renderApp(phone);
  const name = `Ada: ${en.responses.groups.session.yes}`;

  await pressControl(name, 'radio');

  expect(screen.getByRole('radio', { name })).toBeChecked();
  expect(phone.api.division.data.trainingSessions[0].responses).toMatchObject([
    { playerId: 'ada', answer: 'yes' },
  ]);
});

describe('attendance', () => {
  function getAdaRow(state) {
    return screen.getByRole('button', { name: `Ada: ${en.attendance.states[state]}` });
  }

  it.each([
    [1, 'arrived'],
    [2, 'absent'],
    [3, 'unmarked'],
  ])('after %i taps is %s', async (tapCount, expectedState) => {
    const phone = await preparePhone('coach');
    await renderApp(phone, ATTENDANCE_URL);

    for (let index = 0; index < tapCount; index += 1) await pressControl(/^Ada:/);

    expect(getAdaRow(expectedState)).toBeOnTheScreen();
    expect(getMarks(phone.api.division.data)).toEqual({ ada: expectedState });
  });

  it('shows the offline banner with the pending count until the marks are sent', async () => {
    const phone = await preparePhone('coach');
    phone.api.isOffline = true;
    await renderApp(phone, ATTENDANCE_URL);
    await pressControl(/^Ada:/);
    await pressControl(/^Ben:/);
    const banner = screen.getByRole('button', {
      name: i18n.t('changes.banner.network', { count: 2 }),
    });

    phone.api.isOffline = false;
    await advanceScreenTime(15_000);

    expect(banner).not.toBeOnTheScreen();
    expect(getMarks(phone.api.division.data)).toEqual({ ada: 'arrived', ben: 'arrived' });
  });

  it('reports a mark that could not be stored and leaves the row unmarked', async () => {
    const phone = await preparePhone('coach');
    await renderApp(phone, ATTENDANCE_URL);
    await phone.setDatabaseReadOnly(true);

    await pressControl(/^Ada:/);

    expect(screen.getByText(en.errors.storage)).toBeOnTheScreen();
    expect(getAdaRow('unmarked')).toBeOnTheScreen();
  });

  it('renders only the tapped row and the counters with 120 players and 200 queued items', async () => {
    const playerNames = ['Ada', ...Array.from({ length: 119 }, (_value, index) => `Kit${index}`)];
    const phone = await preparePhone('coach', { playerNames });
    phone.api.isOffline = true;
    await phone.launchApp();
    await phone.markPlayers(Array.from({ length: 200 }, (_value, index) => `kit${index % 100}`));
    phone.memberSession.stop();
    await renderApp(phone, ATTENDANCE_URL);
    jest.clearAllMocks();

    await pressControl(/^Ada:/);

    expect(jest.mocked(AttendanceRow).mock.calls.map(([{ player }]) => player.id)).toEqual(['ada']);
    expect(AttendanceScreen).not.toHaveBeenCalled();
    expect(jest.mocked(Text).mock.calls.map(([{ children }]) => children)).toEqual([
      i18n.t('changes.banner.network', { count: 201 }),
      i18n.t('attendance.arrivedOf', { count: 101, total: 120 }),
    ]);
  });
});

describe('a live session', () => {
  async function openLiveTab(role) {
    const phone = await preparePhone(role);
    applyRemoteMutation(phone.api, {
      kind: 'advance_block',
      sessionId: 'session-1',
      fromBlockId: null,
      at: NOW,
    });
    await renderApp(phone, LIVE_URL);
    return phone;
  }

  function listAlarms(phone) {
    return [...phone.device.notificationById.values()];
  }

  it.each([
    [500, ['warm-up']],
    [1000, ['warm-up', 'tackling']],
  ])(
    'with Next block tapped again after %i ms ends the blocks %j',
    async (delayMs, expectedIds) => {
      const phone = await openLiveTab('head_coach');

      await pressControl(en.live.nextBlock);
      await advanceScreenTime(delayMs);
      await pressControl(en.live.nextBlock);

      const { blocks } = phone.api.division.data.trainingSessions[0];
      expect(blocks.filter((block) => block.endedAt).map((block) => block.id)).toEqual(expectedIds);
    },
  );

  it.each([
    [TAB_ROLE, en.sessions.tabs.responses],
    ['button', en.attendance.title],
  ])('keeps the screen awake until the %s "%s" hides Live', async (role, name) => {
    await openLiveTab('coach');
    expect(mockSetIsAwake).toHaveBeenLastCalledWith(true);

    await pressControl(name, role);

    expect(mockSetIsAwake).toHaveBeenLastCalledWith(false);
  });

  it('polls every 5 seconds', async () => {
    const phone = await openLiveTab('coach');

    await advanceScreenTime(10_000);

    expect(phone.listRequests('/sessions/session-1/live')).toHaveLength(3);
  });

  it("schedules the head coach's alarm for the end of the running block", async () => {
    const phone = await openLiveTab('head_coach');

    expect(listAlarms(phone)).toMatchObject([
      {
        title: expect.stringContaining('Warm-up'),
        date: new Date('2027-01-16T09:40:00Z'),
        target: { sessionId: 'session-1', tab: 'live' },
      },
    ]);
  });

  it('schedules no alarm for a coach who is not the timekeeper', async () => {
    expect(listAlarms(await openLiveTab('coach'))).toEqual([]);
  });

  it('cancels the alarm when the session ends', async () => {
    const phone = await openLiveTab('head_coach');
    expect(listAlarms(phone)).toHaveLength(1);

    await pressControl(en.live.end);

    expect(listAlarms(phone)).toEqual([]);
  });
});

it('names the child whose tour answer is missing', async () => {
  const phone = await preparePhone('family', { tour: { responses: [] } });

  await renderApp(phone);

  expect(screen.getByText('Answer for Ada')).toBeOnTheScreen();
});
