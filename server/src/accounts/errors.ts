import type { ErrorDefinition } from '../http/errors';

export const EMAIL_TAKEN: ErrorDefinition = {
  status: 409,
  code: 'email_taken',
  field: 'email',
  message: {
    en: 'This email already has an account. Sign in instead.',
    es: 'Este correo ya tiene una cuenta. Inicia sesión.',
  },
};

export const INVALID_CREDENTIALS: ErrorDefinition = {
  status: 401,
  code: 'invalid_credentials',
  message: { en: 'The email or the password is not correct.', es: 'El correo o la contraseña no son correctos.' },
};

export const INVALID_RESET_CODE: ErrorDefinition = {
  status: 422,
  code: 'invalid_code',
  field: 'code',
  message: {
    en: 'This code is not valid or has expired. Ask for a new one.',
    es: 'Este código no es válido o ha caducado. Pide uno nuevo.',
  },
};

export const INVITE_FOR_PATIENTS: ErrorDefinition = {
  status: 422,
  code: 'validation',
  field: 'inviteCode',
  message: {
    en: 'Only patients can use an invite code.',
    es: 'Solo los pacientes pueden usar un código de invitación.',
  },
};

export function defineWrongPasswordError(field: string): ErrorDefinition {
  return {
    status: 422,
    code: 'wrong_password',
    field,
    message: { en: 'The password is not correct.', es: 'La contraseña no es correcta.' },
  };
}
