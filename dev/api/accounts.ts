import { randomUUID } from 'node:crypto';
import { authRoutes, type Session, type SignUp } from '@mesura/domain/accounts';
import { inviteRoutes } from '@mesura/domain/invites';
import type { Language } from '@mesura/domain/language';
import { type Patient, type PatientDetails, patientRoutes } from '@mesura/domain/patients';
import type { SubscriptionStatus } from '@mesura/domain/subscriptions';
import { devSubscriptionRoute } from '../subscriptionRoute';
import { type ApiClient, createApiClient } from './apiClient';

export const DEV_PASSWORD = 'mesura-demo';

export interface SignedInClient extends ApiClient, Session {}

export interface PatientClient extends SignedInClient {
  patientId: string;
}

export function generateEmail(): string {
  return `${randomUUID().slice(0, 13)}@mesura.test`;
}

export function createSignedInClient(serverUrl: string, session: Session): SignedInClient {
  return { ...createApiClient(serverUrl, { authorization: `Bearer ${session.token}` }), ...session };
}

export async function signInUser(serverUrl: string, email: string): Promise<SignedInClient> {
  const session = await createApiClient(serverUrl).call(authRoutes.signIn, { body: { email, password: DEV_PASSWORD } });
  return createSignedInClient(serverUrl, session);
}

/** Creates a patient account without a record, unless `overrides` says otherwise. */
export async function signUpUser(serverUrl: string, overrides: Partial<SignUp> = {}): Promise<SignedInClient> {
  const body = {
    role: 'patient' as const,
    name: 'Ana Ruiz',
    email: generateEmail(),
    password: DEV_PASSWORD,
    ...overrides,
  };
  return createSignedInClient(serverUrl, await createApiClient(serverUrl).call(authRoutes.signUp, { body }));
}

export async function expireSubscription(nutritionist: ApiClient): Promise<void> {
  await nutritionist.call(devSubscriptionRoute, { body: { expired: true } });
}

export async function createNutritionist(
  serverUrl: string,
  { subscription = 'active', ...overrides }: Partial<SignUp> & { subscription?: SubscriptionStatus } = {},
): Promise<SignedInClient> {
  const defaults = { name: 'Laura Vega', practiceName: 'Vega Nutrition', timeZone: 'Europe/Madrid' };
  const nutritionist = await signUpUser(serverUrl, { ...defaults, ...overrides, role: 'nutritionist' });
  if (subscription === 'active') {
    await nutritionist.call(devSubscriptionRoute, { body: { planId: 'annual' } });
  } else if (subscription === 'expired') {
    await expireSubscription(nutritionist);
  }
  return nutritionist;
}

export async function invitePatient(
  nutritionist: ApiClient,
  details: Partial<PatientDetails> = {},
): Promise<Patient & { email: string; inviteCode: string }> {
  const patient = await nutritionist.call(patientRoutes.create, {
    body: { name: 'Ana Ruiz', email: generateEmail(), ...details },
  });
  const { email, inviteCode } = patient;
  if (!email || !inviteCode) {
    throw new Error('invitePatient requires a non-empty details.email');
  }
  return { ...patient, email, inviteCode };
}

/** Invites a patient and signs them up with the code. */
export async function createLinkedPatient(
  nutritionist: ApiClient,
  { language, ...details }: Partial<PatientDetails> & { language?: Language } = {},
): Promise<PatientClient> {
  const { id, name, email, inviteCode } = await invitePatient(nutritionist, details);
  return { ...(await signUpUser(nutritionist.serverUrl, { name, email, inviteCode, language })), patientId: id };
}

export async function transferPatient(patient: SignedInClient, newNutritionist: ApiClient): Promise<void> {
  const { inviteCode } = await invitePatient(newNutritionist, { name: patient.user.name, email: patient.user.email });
  await patient.call(inviteRoutes.redeem, { body: { code: inviteCode, confirmTransfer: true } });
}
