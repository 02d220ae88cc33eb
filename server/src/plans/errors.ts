import { UNCONFIRMED_ALLERGENS_MESSAGE } from '@mesura/domain/plans';
import type { ErrorDefinition } from '../http/errors';

export const PLAN_EMPTY: ErrorDefinition = {
  status: 422,
  code: 'validation',
  message: {
    en: 'A plan needs a menu with at least one food and one weekday.',
    es: 'Un plan necesita un menú con al menos un alimento y un día de la semana.',
  },
};

export const ALLERGIES_UNREVIEWED: ErrorDefinition = {
  status: 409,
  code: 'allergens_unconfirmed',
  message: {
    en: 'The file has allergies that were not reviewed for this plan. Review them and publish again.',
    es: 'El expediente tiene alergias sin revisar para este plan. Revísalas y vuelve a publicar.',
  },
};

export const ALLERGENS_UNCONFIRMED: ErrorDefinition = {
  status: 409,
  code: 'allergens_unconfirmed',
  message: UNCONFIRMED_ALLERGENS_MESSAGE,
};

export const DRAFT_CONFLICT: ErrorDefinition = {
  status: 409,
  code: 'draft_conflict',
  message: {
    en: 'This draft was changed in another window or on another device.',
    es: 'Este borrador se ha cambiado en otra ventana o en otro dispositivo.',
  },
};
