import { File } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import * as Notifications from 'expo-notifications';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { deviceFileStore } from '@/adapters/fileStore';
import { deviceLocalNotifier } from '@/adapters/localNotifier';
import { createFileName } from '@/utils/files';

jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn() }));
jest.mock('expo-sharing');
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove() {} })),
}));

const isAndroid = Platform.OS === 'android';

describe('the local notifier', () => {
  it("tells Android's denial before the first prompt from one after it", async () => {
    Notifications.getPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain: true });

    expect(await deviceLocalNotifier.getPermission()).toBe('undetermined');
    expect(await deviceLocalNotifier.requestPermission()).toBe('denied');
  });

  it('may prompt again on a phone that was restored from a backup', async () => {
    Notifications.getPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain: false });
    await deviceLocalNotifier.requestPermission();

    Notifications.getPermissionsAsync.mockResolvedValue({
      status: 'undetermined',
      canAskAgain: true,
    });

    expect(await deviceLocalNotifier.getPermission()).toBe('undetermined');
  });

  it('schedules by date under a stable identifier', async () => {
    await deviceLocalNotifier.schedule(
      { id: 'reminder.1', title: 'Keynote', body: '', target: {} },
      5000,
    );

    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith(
      expect.objectContaining({
        identifier: 'reminder.1',
        trigger: expect.objectContaining({ type: 'date', date: 5000 }),
      }),
    );
  });

  it('reports the tap that launched the app once', () => {
    const response = {
      notification: {
        date: 1,
        request: { identifier: 'a', content: { data: { eventId: 'event' } } },
      },
    };
    Notifications.getLastNotificationResponse.mockReturnValue(response);
    const listener = jest.fn();

    deviceLocalNotifier.onOpen(listener);
    Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](response);

    expect(listener.mock.calls).toEqual([[{ eventId: 'event' }]]);
  });
});

describe('the file store', () => {
  const request = { url: 'https://api.example.org/media/1', fileName: 'Bylaws.pdf', headers: {} };

  function mockDownload(error) {
    jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (_url, file) => {
      file.write('%PDF');
      if (error) throw error;
      return file;
    });
  }

  it('finds a download until the account is erased', async () => {
    const location = { userId: 'user', key: 'complete' };
    mockDownload();
    await deviceFileStore.downloadFile(location, request);
    expect(await deviceFileStore.findFile(location)).toMatch(/Bylaws\.pdf$/);

    await deviceFileStore.deleteAccountFiles('user');

    expect(await deviceFileStore.findFile(location)).toBeUndefined();
  });

  it('keeps no partial file after a failure', async () => {
    const location = { userId: 'user', key: 'partial' };
    mockDownload(new Error('reset'));

    await expect(deviceFileStore.downloadFile(location, request)).rejects.toThrow('reset');
    expect(await deviceFileStore.findFile(location)).toBeUndefined();
  });

  it("opens a file in the platform's viewer", async () => {
    await deviceFileStore.openFile('file:///Bylaws.pdf', 'application/pdf');

    expect(isAndroid ? startActivityAsync : shareAsync).toHaveBeenCalledTimes(1);
    expect(isAndroid ? shareAsync : startActivityAsync).not.toHaveBeenCalled();
  });
});

it.each([
  ['../../etc/passwd', 'etc passwd.pdf'],
  ["Treasurer's ΣΘΚ report", 'Treasurers ΣΘΚ report.pdf'],
  ['???', 'Conclave.pdf'],
])('names the file of %j %j', (title, expectedName) => {
  expect(createFileName(title, 'application/pdf')).toBe(expectedName);
});
