import type { ErrorBody } from '@mesura/domain/contract';
import type { Language, LocalizedText } from '@mesura/domain/language';
import type { FieldErrors } from '@mesura/domain/validation';

export interface ErrorDefinition {
  status: 400 | 401 | 403 | 404 | 409 | 413 | 422 | 429 | 500 | 503;
  code: string;
  message: LocalizedText;
  /** The request field beside which a form shows the message. */
  field?: string;
}

export class ApiError extends Error {
  constructor(
    readonly definition: ErrorDefinition,
    private readonly fields?: FieldErrors,
  ) {
    super(`Request refused with code ${definition.code}`);
  }

  toBody(language: Language): ErrorBody {
    const { code, field } = this.definition;
    const message = this.definition.message[language];
    if (this.fields) {
      return { code, message: [message, ...new Set(Object.values(this.fields))].join(' '), fields: this.fields };
    }
    return field ? { code, message, fields: { [field]: message } } : { code, message };
  }
}

export const UNAUTHENTICATED: ErrorDefinition = {
  status: 401,
  code: 'unauthenticated',
  message: { en: 'Your session has ended. Sign in again.', es: 'Tu sesión ha terminado. Vuelve a iniciar sesión.' },
};

export const NO_ACCESS: ErrorDefinition = {
  status: 403,
  code: 'no_access',
  message: { en: 'You do not have access to this record.', es: 'No tienes acceso a este registro.' },
};

export const SUBSCRIPTION_REQUIRED: ErrorDefinition = {
  status: 403,
  code: 'subscription_required',
  message: {
    en: 'Your practice is read-only. Subscribe or renew to make changes.',
    es: 'Tu consulta es de solo lectura. Suscríbete o renueva para hacer cambios.',
  },
};

export const ROUTE_NOT_FOUND: ErrorDefinition = {
  status: 404,
  code: 'not_found',
  message: { en: 'This address does not exist.', es: 'Esta dirección no existe.' },
};

export const ID_CONFLICT: ErrorDefinition = {
  status: 409,
  code: 'conflict',
  message: { en: 'Another record already uses this identifier.', es: 'Otro registro ya usa este identificador.' },
};

export const CONCURRENT_CHANGE: ErrorDefinition = {
  status: 409,
  code: 'conflict',
  message: {
    en: 'Someone changed this at the same time. Try again.',
    es: 'Alguien ha hecho un cambio al mismo tiempo. Inténtalo de nuevo.',
  },
};

export const VALIDATION_FAILED: ErrorDefinition = {
  status: 422,
  code: 'validation',
  message: { en: 'Check what you entered.', es: 'Revisa los datos.' },
};

export const MALFORMED_REQUEST: ErrorDefinition = {
  status: 422,
  code: 'validation',
  message: { en: 'The request could not be read.', es: 'No se ha podido leer la solicitud.' },
};

export const TOO_MANY_ATTEMPTS: ErrorDefinition = {
  status: 429,
  code: 'too_many_attempts',
  message: {
    en: 'Too many attempts. Wait 15 minutes and try again.',
    es: 'Demasiados intentos. Espera 15 minutos e inténtalo de nuevo.',
  },
};

export const INTERNAL_ERROR: ErrorDefinition = {
  status: 500,
  code: 'internal_error',
  message: {
    en: 'Something went wrong on our side. Try again.',
    es: 'Algo ha fallado por nuestra parte. Inténtalo de nuevo.',
  },
};

export const SERVICE_UNAVAILABLE: ErrorDefinition = {
  status: 503,
  code: 'unavailable',
  message: {
    en: 'Mesura is unavailable for a moment. Try again.',
    es: 'Mesura no está disponible ahora. Inténtalo de nuevo.',
  },
};

export function defineTooLargeError(limitBytes: number): ErrorDefinition {
  const megabytes = limitBytes / 1024 / 1024;
  return {
    status: 413,
    code: 'too_large',
    message: { en: `This is larger than the ${megabytes} MB limit.`, es: `Supera el límite de ${megabytes} MB.` },
  };
}

export function defineFutureDateError(field: string): ErrorDefinition {
  return {
    status: 422,
    code: 'validation',
    field,
    message: { en: 'The date cannot be in the future.', es: 'La fecha no puede ser futura.' },
  };
}
