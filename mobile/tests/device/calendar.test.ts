import { Platform } from 'react-native';

import { addCalendarEvent } from '@/device/calendar';

jest.mock('@/device/native-dismissal');
jest.mock('expo-calendar/legacy', () => ({
  createEventInCalendarAsync: jest.fn(),
  requestCalendarPermissionsAsync: jest.fn(),
}));

const Calendar = jest.requireMock('expo-calendar/legacy');

const EVENT = {
  title: 'U12 training',
  location: 'Main ground',
  startDate: new Date('2027-01-16T10:00:00Z'),
  endDate: new Date('2027-01-16T11:30:00Z'),
};

function setPlatform(os, version) {
  jest.replaceProperty(Platform, 'OS', os);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}

beforeEach(() => {
  jest.clearAllMocks();
  Calendar.requestCalendarPermissionsAsync.mockResolvedValue({ granted: true });
});

describe('addCalendarEvent', () => {
  it('opens the system dialog with the event', async () => {
    await addCalendarEvent(EVENT);

    expect(Calendar.createEventInCalendarAsync).toHaveBeenCalledWith(EVENT);
  });

  it.each([
    ['android', 35, 0],
    ['ios', '17.0', 0],
    ['ios', '16.7.2', 1],
  ])('on %s %s makes %i permission requests', async (os, version, expectedCount) => {
    setPlatform(os, version);

    await addCalendarEvent(EVENT);

    expect(Calendar.requestCalendarPermissionsAsync).toHaveBeenCalledTimes(expectedCount);
  });

  it('rejects when the permission is denied on iOS 16', async () => {
    setPlatform('ios', '16.4');
    Calendar.requestCalendarPermissionsAsync.mockResolvedValue({ granted: false });

    await expect(addCalendarEvent(EVENT)).rejects.toThrow('Calendar permission was denied');
  });
});
