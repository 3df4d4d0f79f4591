import { parseSettings } from './settings';

const DATABASE_URL = 'postgres://localhost/meters';

test('an empty variable counts as unset', () => {
  expect(parseSettings({ DATABASE_URL, PORT: '', STRIPE_SECRET_KEY: '' })).toEqual(
    parseSettings({ DATABASE_URL }),
  );
});

test.each([
  [{ PORT: 'eighty' }, 'PORT must be an integer'],
  [{ TRUSTED_PROXY_COUNT: 'true' }, 'TRUSTED_PROXY_COUNT must be an integer'],
  [{ PUBLIC_URL: 'http://meters.example' }, 'PUBLIC_URL must be an HTTPS URL'],
  [{ STRIPE_SECRET_KEY: 'key', STRIPE_WEBHOOK_SECRET: 'secret' }, 'PUBLIC_URL is required'],
  [
    { STRIPE_SECRET_KEY: 'key', PUBLIC_URL: 'https://meters.example' },
    'STRIPE_WEBHOOK_SECRET is required',
  ],
])('%j is refused by name', (environment, message) => {
  expect(() => parseSettings({ DATABASE_URL, ...environment })).toThrow(message);
});
