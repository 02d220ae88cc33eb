import fc from 'fast-check';
import { expect, test } from 'vitest';
import * as z from 'zod';
import { createLinkedPatient, createNutritionist, setUpTestServer } from '../../../dev/testing';
import { loadRouteExamples } from './testing/loadRouteExamples';

const MIN_RUN_COUNT = 40;
const MAX_RUN_COUNT = 250;
const RUNS_PER_FIELD = 15;

const EDGE_VALUES = [
  ...[undefined, null, true, [], {}, [null], [[]], { toString: 1 }],
  ...[0, -1, 0.5, 1e-320, 2 ** 31, 2 ** 53, 1e308],
  ...['', ' ', '\0', 'a'.repeat(5000), "'; drop table users; --", '<script>', '%', '__proto__', '-1', '1e999'],
  ...['0000-01-01', '1900-01-01', '2027-02-30', '2099-12-31', '9999-12-31', '24:00'],
  ...['0000-01-01T00:00:00Z', '1900-01-01T00:00:00+23:59', '2099-12-31T23:59:59-23:59', '2027-03-28T02:30:00'],
  ...['00000000-0000-0000-0000-000000000000', 'FFFFFFFF-FFFF-4FFF-8FFF-FFFFFFFFFFFF'],
];

const malformedValue = fc.oneof(
  { weight: 5, arbitrary: fc.constantFrom(...EDGE_VALUES) },
  { weight: 1, arbitrary: fc.jsonValue({ maxDepth: 2, stringUnit: 'binary' }) },
);

const server = setUpTestServer();

/** Lists the path of every value that a JSON schema describes, its root included. */
function listFieldPaths(schema, path) {
  const children = Object.entries(schema.properties ?? schema.prefixItems ?? {});
  if (schema.items) {
    children.push(['0', schema.items]);
  }
  const variantPaths = (schema.anyOf ?? schema.oneOf ?? []).flatMap((variant) =>
    listFieldPaths(variant, path).slice(1),
  );
  return [path, ...variantPaths, ...children.flatMap(([key, child]) => listFieldPaths(child, [...path, key]))];
}

function listInputPaths(route) {
  const listPartPaths = (part) =>
    route[part] ? listFieldPaths(z.toJSONSchema(route[part], { io: 'input', unrepresentable: 'any' }), [part]) : [];
  const parameterPaths = [...route.path.matchAll(/:(\w+)/g)].map(([, name]) => ['params', name]);
  return [['query', 'undeclared'], ...parameterPaths, ...listPartPaths('query').slice(1), ...listPartPaths('body')];
}

function replaceAtPath(container, [key, ...remainingPath], value) {
  const copy = /^\d+$/.test(key) ? [...(container ?? [])] : { ...container };
  copy[key] = remainingPath.length === 0 ? value : replaceAtPath(copy[key], remainingPath, value);
  return copy;
}

function generateMalformedInputs(route, validInput) {
  const paths = listInputPaths(route);
  const numRuns = Math.min(MAX_RUN_COUNT, Math.max(MIN_RUN_COUNT, paths.length * RUNS_PER_FIELD));
  const inputs = fc
    .sample(fc.tuple(fc.constantFrom(...paths), malformedValue), { numRuns, unbiased: true })
    .map(([path, value]) => {
      const isUrlPart = path[0] !== 'body';
      return replaceAtPath(validInput, path, isUrlPart && typeof value !== 'string' ? JSON.stringify(value) : value);
    });
  const uploads = route.upload ? fc.sample(fc.uint8Array({ maxLength: 2000, size: 'max' }), MIN_RUN_COUNT) : [];
  return [...inputs, ...uploads.map((body) => ({ ...validInput, body }))];
}

test.each(loadRouteExamples().map((example) => [example.route.method, example.route.path, example]))(
  '%s %s never responds 500 to malformed input',
  async (_method, _path, { route, allowed, createInput }) => {
    const nutritionist = await createNutritionist(server.url);
    const patient = await createLinkedPatient(nutritionist);
    const caller = allowed.includes('nutritionist') ? nutritionist : patient;
    const params = { id: patient.patientId };
    const validInput = { params, ...(await createInput?.({ server, nutritionist, patient, caller, params })) };

    for (const input of generateMalformedInputs(route, validInput)) {
      const { status } = await caller.send(route, input);
      expect(status, JSON.stringify(input)).toBeLessThan(500);
    }
  },
);
