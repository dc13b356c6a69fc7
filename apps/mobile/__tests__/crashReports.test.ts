const mockRecord = jest.fn();
const mockLoad = jest.fn();

jest.mock('@react-native-firebase/crashlytics', () => {
  mockLoad();
  return { getCrashlytics: () => ({}), recordError: (_, error) => mockRecord(error) };
});

const handler = jest.fn();

function start(hasCrashReports) {
  jest.resetModules();
  jest.doMock('expo-constants', () => ({ expoConfig: { extra: { hasCrashReports } } }));
  const reports = require('@/platform/crashReports');
  jest.replaceProperty(globalThis, '__DEV__', false);
  ErrorUtils.setGlobalHandler(handler);
  reports.startCrashReports();
  return reports;
}

const personalError = () =>
  Object.assign(new TypeError('No row for Asha Devi\n    at Asha Devi’s house:1:2'), {
    config: { headers: { Authorization: 'Bearer secret-token' } },
  });

function expectScrubbed(error) {
  const everything = JSON.stringify(error, Object.getOwnPropertyNames(error));
  expect(everything).not.toMatch(/Asha|secret-token/);
  expect(Object.keys(error)).toEqual([]);
  expect(error.message).toBe('TypeError');
  expect(error.stack).toContain('crashReports.test');
}

afterEach(() => {
  jest.restoreAllMocks();
  jest.resetAllMocks();
});

test('a build without Firebase files never loads Crashlytics', () => {
  start(false).reportError('push_failed');
  expect(mockLoad).not.toHaveBeenCalled();
  expect(mockRecord).not.toHaveBeenCalled();
});

test('a caught error is reported by its kind and stack alone', () => {
  start(true).reportException(personalError());
  expectScrubbed(mockRecord.mock.calls[0][0]);
});

test('an unhandled error reaches Crashlytics’ handler scrubbed', () => {
  start(true);
  ErrorUtils.getGlobalHandler()(personalError(), true);
  expectScrubbed(handler.mock.calls[0][0]);
  expect(handler.mock.calls[0][1]).toBe(true);
});

test('a sync failure is reported by its code, and free text is withheld', () => {
  const { reportError } = start(true);
  reportError('push_failed');
  reportError('Asha Devi has no phone');
  const messages = mockRecord.mock.calls.map(([error]) => error.message);
  expect(messages).toEqual(['push_failed', 'unknown_failure']);
});

test('a report that cannot be made is dropped', () => {
  mockRecord.mockImplementation(() => {
    throw new Error('unreachable');
  });
  const { reportError } = start(true);
  expect(() => reportError('push_failed')).not.toThrow();
  expect(mockRecord).toHaveBeenCalledTimes(1);
});
