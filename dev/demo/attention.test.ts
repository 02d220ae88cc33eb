import { attentionRoutes, REASON_KINDS } from '@mesura/domain/attention';
import { patientRoutes } from '@mesura/domain/patients';
import { beforeAll, expect, test } from 'vitest';
import { setUpTestServer, signInUser } from '../testing';
import { NUTRITIONISTS } from './people';
import { prepareDemo } from './prepareDemo';

const server = setUpTestServer();
let reasonKindsByName;

beforeAll(async () => {
  await prepareDemo(server);
  const laura = await signInUser(server.url, NUTRITIONISTS.laura.email);
  const { items: patients } = await laura.call(patientRoutes.list);
  const { items } = await laura.call(attentionRoutes.list);
  reasonKindsByName = Object.fromEntries(
    items.map(({ patientId, reasons }) => [
      patients.find(({ id }) => id === patientId).name,
      reasons.map(({ kind }) => kind),
    ]),
  );
});

test('the demo practice shows every kind of reason', () => {
  expect(new Set(Object.values(reasonKindsByName).flat())).toEqual(new Set(REASON_KINDS));
});

test('the patient who is on track has no reason', () => {
  expect(reasonKindsByName).not.toHaveProperty('Ana Ruiz');
});
