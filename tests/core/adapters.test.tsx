import { createHash } from 'node:crypto';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';
import { NativeDateTimeInput } from '@/adapters/DateTimeInput';
import { installAdapters } from '@/adapters/registry';
import { deviceSecureStorage } from '@/adapters/secureStorage';
import { createOidcSignInGateway } from '@/adapters/signInGateway';
import { ThemeProvider } from '@/context/ThemeContext';
import { FIXED_ACCESS_TOKEN } from '@/dev/standIns/fixedSignInGateway';
import { createInMemoryApi } from '@/dev/standIns/inMemoryApi';
import { getCredentials, restoreCredentials, saveCredentials } from '@/store/credentials';
import { parseApiUrl } from '@/utils/apiUrl';
import { createFakeAdapters } from '../support/fakeAdapters';
import { pressControl } from '../support/renderApp';

jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'sha256' },
  CryptoEncoding: { BASE64: 'base64' },
  randomUUID: () => require('node:crypto').randomUUID(),
  digestStringAsync: async (algorithm, text, { encoding }) =>
    require('node:crypto').createHash(algorithm).update(text).digest(encoding),
}));
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'after-first-unlock',
  setItemAsync: jest.fn(),
}));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: (props) =>
    require('react').createElement('DateTimePicker', { testID: 'picker', ...props }),
  DateTimePickerAndroid: { open: jest.fn() },
}));

const CALLBACK_URL = 'conclave://auth?code=single-use';

let api;
let adapters;

beforeEach(() => {
  api = createInMemoryApi({ exchangeAuthorizationCode: { accessToken: 'issued' } });
  adapters = { ...createFakeAdapters(), httpAdapter: api.httpAdapter };
  installAdapters(adapters);
});

describe('the sign-in gateway', () => {
  it('sends the verifier of the challenge that it opened the browser with', async () => {
    const openAuthPage = jest.fn(async () => CALLBACK_URL);

    await createOidcSignInGateway({ openAuthPage }).startSignIn();

    const { codeVerifier } = api.getRequests('exchangeAuthorizationCode')[0].body;
    const expectedChallenge = createHash('sha256').update(codeVerifier).digest('base64url');
    expect(openAuthPage.mock.calls[0][0]).toContain(`codeChallenge=${expectedChallenge}`);
  });

  it('completes in a new process after Android reports the browser as dismissed', async () => {
    const authBrowser = { openAuthPage: async () => undefined };
    await createOidcSignInGateway(authBrowser).startSignIn();

    expect(await createOidcSignInGateway(authBrowser).completeSignIn(CALLBACK_URL)).toBe('issued');
  });

  it('exchanges a code once when the URL arrives twice', async () => {
    const gateway = createOidcSignInGateway({ openAuthPage: async () => undefined });
    await gateway.startSignIn();

    await Promise.all([gateway.completeSignIn(CALLBACK_URL), gateway.completeSignIn(CALLBACK_URL)]);

    expect(api.getRequests('exchangeAuthorizationCode')).toHaveLength(1);
  });
});

describe('stored credentials', () => {
  beforeEach(async () => {
    await restoreCredentials();
    await saveCredentials(FIXED_ACCESS_TOKEN);
  });

  it('survive a restart', async () => {
    await restoreCredentials();

    expect(getCredentials().accessToken).toBe(FIXED_ACCESS_TOKEN);
  });

  it('are dropped after a reinstall, which the iOS keychain outlives', async () => {
    await AsyncStorage.clear();
    await restoreCredentials();

    expect(getCredentials()).toBeNull();
  });

  it('are kept after a read error', async () => {
    jest.spyOn(adapters.secureStorage, 'getItem').mockRejectedValueOnce(new Error('locked'));
    await restoreCredentials().catch(() => undefined);
    await restoreCredentials();

    expect(getCredentials()).not.toBeNull();
  });
});

it('keeps secure items readable while the phone is locked', async () => {
  await deviceSecureStorage.setItem('key', 'value');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('key', 'value', {
    keychainAccessible: 'after-first-unlock',
  });
});

it("returns the picker's wall-clock time unshifted, even in a DST gap", async () => {
  const onChange = jest.fn();
  render(
    <NativeDateTimeInput
      label="Start time"
      mode="time"
      value="2027-03-14T01:00"
      onChange={onChange}
    />,
    { wrapper: ThemeProvider },
  );
  await pressControl('Start time: 1:00 AM');
  const pickerProps =
    Platform.OS === 'android'
      ? jest.mocked(DateTimePickerAndroid.open).mock.lastCall[0]
      : screen.getByTestId('picker').props;

  pickerProps.onValueChange({}, new Date('2027-03-14T02:30:00Z'));

  expect([pickerProps.timeZoneName, onChange.mock.lastCall[0]]).toEqual([
    'UTC',
    '2027-03-14T02:30',
  ]);
});

it('refuses a production API address that is not https', () => {
  expect(() => parseApiUrl('http://conclave.example.org')).toThrow('EXPO_PUBLIC_API_URL');
});
