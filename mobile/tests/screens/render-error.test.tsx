import { screen } from 'expo-router/testing-library';

import { SyncBanner } from '@/components/changes/sync-banner';
import { TAB_ROLE } from '@/components/ui/touchable';
import { en } from '@/i18n/en';
import { i18n } from '@/i18n/i18n';
import {
  advanceScreenTime,
  preparePhone,
  pressControl,
  renderApp,
} from '@tests/support/render-app';
import { getMarks } from '@tests/support/test-phone';

describe('a render error', () => {
  const bannerText = i18n.t('changes.banner.network', { count: 1 });
  let phone;
  let shouldThrow;
  let consoleSpy;

  function FaultyRoute() {
    if (shouldThrow) throw new Error('render failed');
    return <SyncBanner />;
  }

  beforeEach(async () => {
    // React logs every error that a boundary catches.
    consoleSpy = jest.spyOn(console, 'error').mockImplementation();
    shouldThrow = true;
    phone = await preparePhone('coach');
    phone.api.isOffline = true;
    await renderApp(phone, '/sessions/session-1/attendance', { '(member)/changes': FaultyRoute });
    await pressControl(/^Ada:/);
    await pressControl(bannerText);
  });

  afterEach(() => consoleSpy.mockRestore());

  it('shows the recovery screen while the outbox keeps sending', async () => {
    phone.api.isOffline = false;

    await advanceScreenTime(15_000);

    expect(screen.getByRole('heading', { name: en.errors.render.title })).toBeOnTheScreen();
    expect(getMarks(phone.api.division.data)).toEqual({ ada: 'arrived' });
  });

  it('renders the app again on Retry, with the mark still queued', async () => {
    shouldThrow = false;

    await pressControl(en.common.retry);

    expect(screen.getByRole('button', { name: bannerText })).toBeOnTheScreen();
  });

  it('leaves the failing route on Go to Home', async () => {
    await pressControl(en.common.goHome);

    expect(screen.getByRole(TAB_ROLE, { name: en.common.tabs.index })).toBeSelected();
  });
});
