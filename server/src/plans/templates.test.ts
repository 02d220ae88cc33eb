import { planTemplateRoutes } from '@mesura/domain/plans';
import { beforeEach, expect, test } from 'vitest';
import { createNutritionist, setUpTestServer } from '../../../dev/testing';
import { addTemplate, VALID_PLAN } from './testing/planFixtures';

const server = setUpTestServer();
let nutritionist;
let template;

beforeEach(async () => {
  nutritionist = await createNutritionist(server.url);
  template = await addTemplate(nutritionist);
});

test('a retry returns the same template', async () => {
  expect(await addTemplate(nutritionist, { id: template.id })).toEqual(template);
});

test.each([
  ['name', 'Light day'],
  ['content', { ...VALID_PLAN, notes: 'Edited' }],
])('a retry with an edited %s is refused', async (field, value) => {
  const body = { id: template.id, name: template.name, content: VALID_PLAN, [field]: value };
  const response = await nutritionist.send(planTemplateRoutes.create, { body });
  expect(response).toMatchObject({ status: 409, body: { code: 'already_saved' } });
});
