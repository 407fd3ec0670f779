import { expect, test, vi } from 'vitest';
import { createPhonePlatform } from '../../../app/src/phone/createPhonePlatform.tsx';
import {
  fromPickerDate,
  toPickerDate,
} from '../../../app/src/phone/pickerTime.ts';
import { releaseApiUrl } from '../../../app/src/phone/releaseApiUrl.ts';

const { configure, open, rate } = vi.hoisted(() => ({
  configure: vi.fn(),
  open: vi.fn(),
  rate: vi.fn(),
}));
vi.mock('react-native', () => ({ Platform: { OS: 'ios' } }));
vi.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: vi.fn(),
}));
vi.mock('@react-native-community/netinfo', () => ({ default: { configure } }));
vi.mock('react-native-device-info', () => ({ getVersion: () => '1.2.3' }));
vi.mock('react-native-get-random-values', () => ({}));
vi.mock('react-native-linear-gradient', () => ({}));
vi.mock('react-native-rate', () => ({ default: { rate } }));
vi.mock('react-native-share', () => ({ default: { open } }));
vi.mock('../../../app/src/phone/phoneNotifications.ts', () => ({
  createPhoneNotifications: vi.fn(),
}));
vi.mock('../../../app/src/phone/AndroidTimePicker.ts', () => ({}));
vi.mock('../../../app/src/phone/IosTimePicker.tsx', () => ({
  IosTimePicker: vi.fn(),
}));

const API_URL = 'https://api.example.com';

test('NetInfo polls nobody, and a release has no push gateway', () => {
  expect(createPhonePlatform(API_URL).pushGateway).toBeUndefined();
  const [settings] = configure.mock.lastCall;
  expect(settings.reachabilityUrl).toBe(`${API_URL}/health`);
  expect(settings.reachabilityShouldRun()).toBe(false);
});

test.each([
  ['ko-KR', 'ko'],
  ['ko', 'ko'],
  ['en-KR', 'en'],
  ['kok-IN', 'en'],
])('the locale %s reads in %s', (locale, language) => {
  vi.spyOn(
    Intl.DateTimeFormat.prototype,
    'resolvedOptions',
  ).mockReturnValueOnce({ locale });
  expect(createPhonePlatform(API_URL).device).toEqual({
    os: 'ios',
    language,
    appVersion: '1.2.3',
  });
});

test('closing the share sheet is no error', async () => {
  await createPhonePlatform(API_URL).share('text');
  expect(open).toHaveBeenCalledWith({ message: 'text', failOnCancel: false });
});

test('a review stays in the app, and fails only if the store says so', async () => {
  const { requestReview } = createPhonePlatform(API_URL);
  rate.mockImplementationOnce((_options, done) => done(false));
  await requestReview();
  expect(rate.mock.lastCall[0]).toEqual({
    preferInApp: true,
    openAppStoreIfInAppFails: false,
  });

  rate.mockImplementationOnce((_options, done) => done(false, 'No store'));
  await expect(requestReview()).rejects.toThrow('No store');
});

test('a release takes only an HTTPS address', () => {
  expect(releaseApiUrl(API_URL)).toBe(API_URL);
  for (const address of [
    undefined,
    '',
    'https://',
    'api.example.com',
    'http://api.example.com',
  ]) {
    expect(() => releaseApiUrl(address)).toThrow('API_URL');
  }
});

test.each(['00:00', '02:30', '23:59'])(
  "%s is the picker's clock face in any zone",
  time => {
    const date = toPickerDate(time);
    expect(date.toTimeString().slice(0, 5)).toBe(time);
    expect(fromPickerDate(date)).toBe(time);
  },
);
