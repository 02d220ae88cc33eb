import * as z from 'zod';

export const API_PREFIX = '/api/v1';

export const JSON_BODY_LIMIT_BYTES = 1024 * 1024;

export const ROLES = ['nutritionist', 'patient'] as const;

export type Role = (typeof ROLES)[number];

/**
 * Who may call a route. A route under `/patients/:id` also requires the caller to be that record's current
 * nutritionist or its patient. `requiresSubscription` applies to nutritionists only.
 */
export type AccessRule = 'public' | { roles: readonly Role[]; requiresSubscription?: boolean };

export const ACCESS = {
  public: 'public',
  anyRole: { roles: ROLES },
  patient: { roles: ['patient'] },
  nutritionist: { roles: ['nutritionist'] },
  subscribedNutritionist: { roles: ['nutritionist'], requiresSubscription: true },
  patientOrSubscribedNutritionist: { roles: ROLES, requiresSubscription: true },
} as const satisfies Record<string, AccessRule>;

export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Relative to `API_PREFIX`. Every `:parameter` is a UUID. */
  path: string;
  summary: string;
  access: AccessRule;
  query?: z.ZodType;
  body?: z.ZodType;
  /** Declares an `application/octet-stream` body in place of `body`. */
  upload?: { maxBytes: number };
  /** A JSON schema, or `'file'` for a download. A route without it responds 204. */
  response?: z.ZodType | 'file';
  status?: 201;
}

export function defineRoute<const Definition extends Route>(route: Definition): Definition {
  return route;
}

type ParamNames<Path> = Path extends `${string}:${infer Name}/${infer Rest}`
  ? Name | ParamNames<Rest>
  : Path extends `${string}:${infer Name}`
    ? Name
    : never;

export type RouteParams<R extends Route> = Record<ParamNames<R['path']>, string>;

/** What a client passes to call route `R`. */
export type RouteInput<R extends Route> = (R['path'] extends `${string}:${string}` ? { params: RouteParams<R> } : {}) &
  (R extends { query: z.ZodType } ? { query: z.input<R['query']> } : {}) &
  (R extends { body: z.ZodType } ? { body: z.input<R['body']> } : {}) &
  (R extends { upload: object } ? { body: Uint8Array } : {});

export type RouteOutput<R extends Route> = R extends { response: z.ZodType } ? z.output<R['response']> : void;

export const errorBodySchema = z.object({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
});

export type ErrorBody = z.output<typeof errorBodySchema>;

export function isPatientRoute(route: Route): boolean {
  return route.path.startsWith('/patients/:id');
}

export function getSuccessStatus(route: Route): number {
  return route.status ?? (route.response ? 200 : 204);
}
