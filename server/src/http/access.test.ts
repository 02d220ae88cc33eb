import Fastify from 'fastify';
import { describe, expect, test } from 'vitest';
import {
  createLinkedPatient,
  createNutritionist,
  expireSubscription,
  setUpTestServer,
  transferPatient,
} from '../../../dev/testing';
import { endpoints } from '../endpoints';
import { enforceAccess } from './access';
import { EVERYONE } from './testing/callers';
import { loadRouteExamples } from './testing/loadRouteExamples';

const PATIENT_NAME = 'Ximena Quiroga';
const UNRELATED_CALLERS = ['anonymous', 'otherNutritionist', 'otherPatient'];

const server = setUpTestServer();
const examples = loadRouteExamples();

function formatRoute({ method, path }) {
  return `${method} ${path}`;
}

async function createScenario(callerKind) {
  const nutritionist = await createNutritionist(server.url);
  if (callerKind === 'formerNutritionist') {
    const caller = await createNutritionist(server.url);
    const patient = await createLinkedPatient(caller, { name: PATIENT_NAME });
    await transferPatient(patient, nutritionist);
    return { nutritionist, patient, caller };
  }
  const patient = await createLinkedPatient(nutritionist, { name: PATIENT_NAME });
  const callerFactories = {
    anonymous: () => server.anonymous,
    nutritionist: () => nutritionist,
    expiredPractice: () => nutritionist,
    patient: () => patient,
    otherNutritionist: () => createNutritionist(server.url),
    otherPatient: () => createLinkedPatient(nutritionist),
  };
  return { nutritionist, patient, caller: await callerFactories[callerKind]() };
}

async function sendExample({ route, createInput }, callerKind) {
  const scenario = await createScenario(callerKind);
  const params = { id: scenario.patient.patientId };
  const input = await createInput?.({ ...scenario, server, params });
  if (callerKind === 'expiredPractice') {
    await expireSubscription(scenario.nutritionist);
  }
  return scenario.caller.send(route, { params, ...input });
}

function getExpectedRefusal({ allowed }, callerKind) {
  if (callerKind === 'anonymous') {
    return { status: 401, body: { code: 'unauthenticated' } };
  }
  const needsRenewal = callerKind === 'expiredPractice' && allowed.includes('nutritionist');
  return { status: 403, body: { code: needsRenewal ? 'subscription_required' : 'no_access' } };
}

test('every served route has an access example', () => {
  const listRoutes = (items) => items.map(({ route }) => formatRoute(route)).sort();
  expect(listRoutes(examples)).toEqual(listRoutes(endpoints));
});

test('a route that declares no access rule cannot be registered', () => {
  const api = Fastify();
  enforceAccess(api, server.services);
  expect(() => api.get('/undeclared', () => 'secret')).toThrow('GET /undeclared declares no access rule');
});

describe.each(examples.map((example) => [formatRoute(example.route), example]))('%s', (_name, example) => {
  const refusedCallers = EVERYONE.filter((callerKind) => !example.allowed.includes(callerKind));
  const unrelatedCallers = example.allowed.filter((callerKind) => UNRELATED_CALLERS.includes(callerKind));
  const relatedCallers = example.allowed.filter((callerKind) => !UNRELATED_CALLERS.includes(callerKind));

  test.each(refusedCallers)('refuses %s', async (callerKind) => {
    expect(await sendExample(example, callerKind)).toMatchObject(getExpectedRefusal(example, callerKind));
  });

  test.each(relatedCallers)('serves %s', async (callerKind) => {
    const response = await sendExample(example, callerKind);
    expect(response).toSatisfy(({ status }) => status < 300);
  });

  test.each(unrelatedCallers)('serves %s without naming the patient', async (callerKind) => {
    const response = await sendExample(example, callerKind);
    expect(response).toSatisfy(({ status }) => status < 300);
    expect(JSON.stringify(response.body)).not.toContain(PATIENT_NAME);
  });
});
