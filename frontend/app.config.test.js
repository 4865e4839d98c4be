import buildConfig from './app.config';
import { expo as config } from './app.json';
import englishStrings from './locales/en.json';
import spanishStrings from './locales/es.json';

function buildConfigWithEnv(env) {
  jest.replaceProperty(process, 'env', env);
  return buildConfig({ config });
}

afterEach(() => jest.restoreAllMocks());

test.each(['http://api.example.com', 'api.example.com', 'https://', 'https://api.example.com ', ''])(
  'a production build refuses the server address %j',
  (apiUrl) => {
    expect(() => buildConfigWithEnv({ NODE_ENV: 'production', EXPO_PUBLIC_API_URL: apiUrl })).toThrow(
      `EXPO_PUBLIC_API_URL must be an https URL, got "${apiUrl}"`,
    );
  },
);

test('a release build that inherits NODE_ENV=development refuses an http address', () => {
  const env = { NODE_ENV: 'development', EXPO_PUBLIC_API_URL: 'http://api.example.com' };

  expect(() => buildConfigWithEnv(env)).toThrow('must be an https URL');
});

test('an EAS build refuses a missing address', () => {
  expect(() => buildConfigWithEnv({ EAS_BUILD: 'true' })).toThrow('must be an https URL');
});

test('a production build accepts an https address', () => {
  const env = { NODE_ENV: 'production', EXPO_PUBLIC_API_URL: 'https://api.example.com' };

  expect(buildConfigWithEnv(env).name).toBe('HolaDía');
});

test('the base Info.plist has the English purpose strings', () => {
  expect(buildConfigWithEnv({}).ios.infoPlist).toMatchObject(englishStrings.ios);
});

test('every purpose string has a Spanish text', () => {
  expect(Object.keys(spanishStrings.ios)).toEqual(Object.keys(englishStrings.ios));
});
