import { expect, test } from 'vitest';
import * as z from 'zod';
import { allowBlank, createNumberSchema, createTextSchema, emailSchema, timeZoneSchema, validateInput } from '.';

test.each([
  ['en', 'Enter a value from 2 to 400 kg.'],
  ['es', 'Escribe un valor entre 2 y 400 kg.'],
])('a range error in %s names both limits', (language, expected) => {
  const schema = z.object({ weightKg: createNumberSchema({ min: 2, max: 400, unit: 'kg' }) });
  expect(validateInput(schema, { weightKg: 400.1 }, language).fields).toEqual({ weightKg: expected });
});

test('text length counts code points', () => {
  expect(createTextSchema(2).safeParse('🥑🥑').success).toBe(true);
});

test.each(['a\0b', 'a\ud800b'])('text that PostgreSQL cannot store is rejected: %j', (text) => {
  expect(createTextSchema(10).safeParse(text).success).toBe(false);
});

test('an email address is trimmed and lowercased', () => {
  expect(emailSchema.parse(' Ana@Example.COM ')).toBe('ana@example.com');
});

test('allowBlank parses whitespace to null', () => {
  expect(allowBlank(emailSchema).parse('  ')).toBeNull();
});

test.each(['Mars/Olympus', '+01:00'])('the time zone "%s" is rejected', (timeZone) => {
  expect(timeZoneSchema.safeParse(timeZone).success).toBe(false);
});
