import { INVITE_TTL_DAYS } from '@mesura/domain/invites';
import type { ErrorDefinition } from '../http/errors';

export const INVALID_INVITE: ErrorDefinition = {
  status: 422,
  code: 'invalid_invite',
  message: {
    en: `This code is not valid. A code works once and lasts ${INVITE_TTL_DAYS} days: check it, or ask your nutritionist for a new one.`,
    es: `Este código no es válido. Un código sirve una vez y dura ${INVITE_TTL_DAYS} días: revísalo o pide otro a tu nutricionista.`,
  },
};

export const ALREADY_LINKED: ErrorDefinition = {
  status: 409,
  code: 'already_linked',
  message: {
    en: 'You are already linked to this nutritionist.',
    es: 'Tu cuenta ya está vinculada a este nutricionista.',
  },
};

export const PATIENT_HAS_ACCOUNT: ErrorDefinition = {
  status: 409,
  code: 'already_linked',
  message: { en: 'This patient already has a linked account.', es: 'Este paciente ya tiene una cuenta vinculada.' },
};

export const EMAIL_REQUIRED: ErrorDefinition = {
  status: 422,
  code: 'validation',
  field: 'email',
  message: { en: 'Add an email address to invite this patient.', es: 'Añade un correo para invitar a este paciente.' },
};

export const PRACTICE_INACTIVE: ErrorDefinition = {
  status: 403,
  code: 'practice_inactive',
  message: {
    en: 'This practice cannot take patients right now. Your code is unused: contact the nutritionist.',
    es: 'Esta consulta no puede aceptar pacientes ahora. Tu código sigue sin usar: contacta con el nutricionista.',
  },
};

export const INVITE_EMAIL_MISMATCH: ErrorDefinition = {
  status: 403,
  code: 'invite_email_mismatch',
  message: {
    en: 'This invite was sent to another email address. Ask your nutritionist for a new invite to yours.',
    es: 'Esta invitación se envió a otro correo. Pide a tu nutricionista una invitación nueva para el tuyo.',
  },
};

export const BIRTH_DATE_REQUIRED: ErrorDefinition = {
  status: 422,
  code: 'birth_date_required',
  field: 'birthDate',
  message: {
    en: 'Enter your date of birth to confirm that this file is yours.',
    es: 'Indica tu fecha de nacimiento para confirmar que este expediente es tuyo.',
  },
};

export const BIRTH_DATE_MISMATCH: ErrorDefinition = {
  status: 422,
  code: 'birth_date_mismatch',
  field: 'birthDate',
  message: {
    en: 'This date of birth does not match the file. Check it, or contact your nutritionist.',
    es: 'Esta fecha de nacimiento no coincide con el expediente. Revísala o contacta con tu nutricionista.',
  },
};

export const BIRTH_DATE_CONFLICT: ErrorDefinition = {
  status: 409,
  code: 'birth_date_conflict',
  message: {
    en: 'This invite is for someone with another date of birth. Ask the nutritionist to check it.',
    es: 'Esta invitación es para alguien con otra fecha de nacimiento. Pide al nutricionista que la revise.',
  },
};

export const TRANSFER_UNCONFIRMED: ErrorDefinition = {
  status: 409,
  code: 'transfer_unconfirmed',
  message: {
    en: 'Confirm that you want to move your file to this nutritionist.',
    es: 'Confirma que quieres trasladar tu expediente a este nutricionista.',
  },
};
