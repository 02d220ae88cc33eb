import { expect, test } from 'vitest';
import { parseSettings, settingsSchema } from './settings';

const REQUIRED_SETTINGS = {
  DATABASE_URL: 'postgresql://localhost/mesura',
  SMTP_URL: 'smtp://localhost:25',
  MAIL_FROM: 'Mesura <hello@mesura.test>',
  PUBLIC_URL: 'https://mesura.test/',
};

test.each(Object.keys(REQUIRED_SETTINGS))('a missing %s is named in the error', (name) => {
  expect(() => parseSettings(settingsSchema, { ...REQUIRED_SETTINGS, [name]: '' })).toThrow(name);
});

test('the server listens on loopback by default', () => {
  expect(parseSettings(settingsSchema, REQUIRED_SETTINGS).HOST).toBe('127.0.0.1');
});
