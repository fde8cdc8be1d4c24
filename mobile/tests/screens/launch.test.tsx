import { act, fireEvent, screen } from 'expo-router/testing-library';

import { TAB_ROLE } from '@/components/ui/touchable';
import { en } from '@/i18n/en';
import accounts from '@dev/accounts.json';
import { buildErrorResponse, MAGIC_TOKEN } from '@dev/stand-ins/in-memory-api';
import {
  advanceScreenTime,
  preparePhone,
  pressControl,
  renderApp,
} from '@tests/support/render-app';
import { startApi, startPhone } from '@tests/support/test-phone';

const REFUSAL_TEXT = 'Invitation not found or expired';

function getHomeTab() {
  return screen.getByRole(TAB_ROLE, { name: en.common.tabs.index });
}

describe('the sign-in form', () => {
  const [account] = accounts;
  let phone;

  async function submitPassword(password) {
    fireEvent.changeText(screen.getByLabelText(en.auth.email), account.email);
    fireEvent.changeText(screen.getByLabelText(en.auth.password), password);
    await pressControl(en.auth.signIn);
  }

  beforeEach(async () => {
    phone = await preparePhone();
    await renderApp(phone);
  });

  it('opens Home for the right password', async () => {
    await submitPassword(account.password);

    expect(getHomeTab()).toBeSelected();
  });

  it('shows the refusal and what to try for a wrong password', async () => {
    await submitPassword('wrong-password');

    expect(screen.getByText(REFUSAL_TEXT)).toBeOnTheScreen();
    expect(screen.getByText(en.auth.refusalAdvice)).toBeOnTheScreen();
  });

  it('distinguishes a network failure from a refusal', async () => {
    phone.api.isOffline = true;

    await submitPassword(account.password);

    expect(screen.getByText(en.errors.network)).toBeOnTheScreen();
    expect(screen.queryByText(REFUSAL_TEXT)).not.toBeOnTheScreen();
  });
});

describe('a magic link', () => {
  async function openLinkInRunningApp(phone) {
    const subscribeToLinks = jest.spyOn(jest.requireMock('expo-linking'), 'addEventListener');
    await renderApp(phone);
    const [, emitLink] = subscribeToLinks.mock.lastCall;
    await act(async () => emitLink({ url: `ruckcall://magic?token=${MAGIC_TOKEN}` }));
    await advanceScreenTime();
  }

  it('signs in on a cold start, sending its token once', async () => {
    const phone = await preparePhone();

    await renderApp(phone, `/magic?token=${MAGIC_TOKEN}`);

    expect(getHomeTab()).toBeSelected();
    expect(phone.listRequests('/auth/magic')).toHaveLength(1);
  });

  it('signs in on a warm start', async () => {
    await openLinkInRunningApp(await preparePhone());

    expect(getHomeTab()).toBeSelected();
  });

  it("replaces another member's sign-in only after Continue", async () => {
    const phone = await preparePhone('coach');
    await openLinkInRunningApp(phone);
    expect(phone.listRequests('/auth/magic')).toEqual([]);

    await pressControl(en.common.continue);

    expect(getHomeTab()).toBeSelected();
    expect(screen.queryByRole(TAB_ROLE, { name: en.common.tabs.players })).not.toBeOnTheScreen();
  });

  it('signs in on a second Continue after the user declined to discard unsent changes', async () => {
    const phone = await startPhone(startApi(), 'coach');
    phone.handlerByPath.set('/outbox', () => buildErrorResponse(503, 'server_error'));
    await phone.markPlayers(['ada']);
    phone.memberSession.stop();
    jest.spyOn(phone.device.services, 'requestConfirmation').mockResolvedValueOnce(false);
    await openLinkInRunningApp(phone);
    await pressControl(en.common.continue);

    await pressControl(en.common.continue);

    expect(screen.queryByText(REFUSAL_TEXT)).not.toBeOnTheScreen();
    expect(getHomeTab()).toBeSelected();
  });

  it('shows the refusal for an unknown token', async () => {
    await renderApp(await preparePhone(), '/magic?token=unknown');

    expect(screen.getByText(REFUSAL_TEXT)).toBeOnTheScreen();
  });
});

it('shows Home from the cache before any request completes', async () => {
  const phone = await preparePhone('coach');
  phone.api.delayMs = 10_000;

  await renderApp(phone);

  expect(screen.getByText(/Top pitch/)).toBeOnTheScreen();
});

describe('a database that fails to open', () => {
  let services;

  beforeEach(async () => {
    const phone = await preparePhone('coach');
    ({ services } = phone.device);
    jest.spyOn(services, 'requestConfirmation');
    jest.spyOn(services, 'openDatabase').mockRejectedValueOnce(new Error('file is not a database'));
    await renderApp(phone);
  });

  it('opens on Retry', async () => {
    await pressControl(en.common.retry);

    expect(getHomeTab()).toBeSelected();
  });

  it('is replaced after a confirmed reset, which requires a new sign-in', async () => {
    await pressControl(en.errors.launch.reset);
    await advanceScreenTime();

    expect(screen.getByRole('button', { name: en.auth.signIn })).toBeOnTheScreen();
  });

  it('is kept when the reset is cancelled', async () => {
    services.requestConfirmation.mockResolvedValue(false);

    await pressControl(en.errors.launch.reset);
    await pressControl(en.common.retry);

    expect(getHomeTab()).toBeSelected();
  });
});
