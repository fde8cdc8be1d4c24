import { openURL } from 'expo-linking';

import { callPhoneNumber } from '@/device/phone-call';

jest.mock('expo-linking', () => ({ openURL: jest.fn() }));

describe('callPhoneNumber', () => {
  it.each([
    ['112', 'tel:112'],
    ['*911', 'tel:*911'],
    ['(020) 7946-0958', 'tel:02079460958'],
    ['(+54) 9 11 5555.0100', 'tel:+5491155550100'],
    ['+44 (0)20 7946 0958', 'tel:+442079460958'],
    ['020\u00A07946\u20110958', 'tel:02079460958'],
    ['020 7946 0958 ext. 12', 'tel:02079460958'],
    ['020 7946 0958 (24 h)', 'tel:02079460958'],
    ['Line 2: 020 7946 0958', 'tel:02079460958'],
    ['5555-0100 / 5555-0199', 'tel:55550100'],
  ])('dials "%s" as %s', async (phoneNumber, expectedUrl) => {
    await callPhoneNumber(phoneNumber);

    expect(openURL).toHaveBeenLastCalledWith(expectedUrl);
  });

  it('rejects text without digits', async () => {
    await expect(callPhoneNumber('Ask at the clubhouse')).rejects.toThrow('no digits');
  });
});
