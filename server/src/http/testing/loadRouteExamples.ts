/**
 * Collects each subject's `testing/routeExamples.ts`. An example is `{route, allowed, createInput?}`: `allowed` lists
 * the callers that succeed, and `createInput({server, nutritionist, patient, params, caller})` prepares a valid
 * request about `patient`, whose record `params` addresses.
 */
export function loadRouteExamples() {
  const modules = import.meta.glob('/server/src/*/testing/routeExamples.ts', { eager: true });
  return Object.values(modules).flatMap(({ routeExamples }) => routeExamples);
}
