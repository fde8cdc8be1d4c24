import { fireEvent, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import { en } from '@/i18n/en';
import { preparePhone, pressControl, renderApp } from '@tests/support/render-app';

describe('SelectField', () => {
  const label = en.players.health.bloodType;
  const isIos = Platform.OS === 'ios';

  it('starts collapsed only on iOS', async () => {
    await renderApp(await preparePhone('admin'), '/players/ada/edit');

    expect(screen.queryAllByLabelText(label)).toHaveLength(isIos ? 0 : 1);
  });

  it('passes the picked value to its form', async () => {
    const phone = await preparePhone('admin');
    await renderApp(phone, '/players/ada/edit');
    if (isIos) await pressControl(`${label}, O+`);

    fireEvent(screen.getByLabelText(label), 'valueChange', 'AB+');
    await pressControl(new RegExp(`^${en.common.save}`));

    expect(phone.api.division.data.roster.healthRecords).toMatchObject([{ bloodType: 'AB+' }]);
  });
});
