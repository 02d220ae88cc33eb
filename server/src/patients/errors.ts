import type { ErrorDefinition } from '../http/errors';

export const TRANSFERRED_FILE: ErrorDefinition = {
  status: 409,
  code: 'transferred_file',
  message: {
    en: 'This file came with the patient, so it cannot be unlinked from their account.',
    es: 'Este expediente llegó con el paciente, así que no se puede desvincular de su cuenta.',
  },
};
