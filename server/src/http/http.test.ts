import { authRoutes } from '@mesura/domain/accounts';
import { systemRoutes } from '@mesura/domain/contract';
import { patientRoutes } from '@mesura/domain/patients';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { createApiClient, createNutritionist, setUpTestServer } from '../../../dev/testing';
import { endpoints } from '../endpoints';
import { createLogger } from '../logging/logger';

const logLines = [];
const server = setUpTestServer({ logger: createLogger('debug', { write: (line) => logLines.push(line) }) });

function postSignIn(body) {
  return fetch(`${server.url}/api/v1/auth/sign-in`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body,
  });
}

test('the OpenAPI document describes every served route', async () => {
  const { paths } = await server.anonymous.call(systemRoutes.getOpenApi);
  expect(Object.values(paths).flatMap(Object.keys)).toHaveLength(endpoints.length);
});

test('the OpenAPI document states the limits of a field', async () => {
  const { paths } = await server.anonymous.call(systemRoutes.getOpenApi);
  const { schema } = paths['/patients/{id}/measurements'].post.requestBody.content['application/json'];
  expect(schema.properties.weightKg).toMatchObject({ minimum: 2, maximum: 400 });
});

test('malformed JSON is refused with 422', async () => {
  expect((await postSignIn('{"email":')).status).toBe(422);
});

test('a JSON body over 1 MB is refused with a message that names the limit', async () => {
  const response = await postSignIn(JSON.stringify({ email: 'a'.repeat(1024 * 1024) }));
  expect(response.status).toBe(413);
  expect((await response.json()).message).toContain('1 MB');
});

test('an error follows Accept-Language before sign-in', async () => {
  const client = createApiClient(server.url, { 'accept-language': 'es-MX,es;q=0.9' });
  const { body } = await client.send(authRoutes.signIn, { body: { email: 'x', password: 'y' } });
  expect(body.fields.email).toBe('Escribe un correo electrónico válido.');
});

test('an error follows the language of the account after sign-in', async () => {
  const nutritionist = await createNutritionist(server.url, { language: 'es' });
  const { body } = await nutritionist.send(patientRoutes.create, { body: { name: ' ' } });
  expect(body.fields.name).toBe('Este campo es obligatorio.');
});

test.each(['not-a-uuid', '00000000-0000-4000-8000-000000000000'])(
  'the unknown record id %s gets no_access',
  async (id) => {
    const nutritionist = await createNutritionist(server.url);
    expect(await nutritionist.send(patientRoutes.get, { params: { id } })).toMatchObject({
      status: 403,
      body: { code: 'no_access' },
    });
  },
);

test('the log of a failed query contains neither row values nor the token', async () => {
  const nutritionist = await createNutritionist(server.url);
  await sql`alter table patients add check (name <> 'Confidential Name')`.execute(server.db);

  await nutritionist.send(patientRoutes.create, { body: { name: 'Confidential Name' } });

  expect(logLines.join()).toContain('Request failed');
  expect(logLines.join()).not.toMatch(new RegExp(`Confidential|${nutritionist.token}`));
});
