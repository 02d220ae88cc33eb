export const subscription = {
  title: { en: 'Subscription', es: 'Suscripción' },
  status: {
    none: { en: 'No subscription', es: 'Sin suscripción' },
    active: { en: 'Active', es: 'Activa' },
    expired: { en: 'Expired', es: 'Vencida' },
  },
  summary: {
    none: { en: 'Choose a plan to open your practice', es: 'Elige un plan para abrir tu consulta' },
    active: { en: 'Your practice is open until {{date}}', es: 'Tu consulta está activa hasta el {{date}}' },
    expired: {
      en: 'Your practice has been read-only since {{date}}',
      es: 'Tu consulta es de solo lectura desde el {{date}}',
    },
  },
  benefits: {
    patients: { en: 'Unlimited patients, who use Mesura for free', es: 'Pacientes ilimitados, que usan Mesura gratis' },
    agenda: { en: 'An agenda with reminders', es: 'Agenda con recordatorios' },
    diary: { en: 'Meal plans and food diaries', es: 'Planes de comidas y diarios' },
    reports: { en: 'Progress charts and reports', es: 'Gráficas de progreso e informes' },
  },
  plans: {
    monthly: {
      name: { en: 'Monthly', es: 'Mensual' },
      period: { en: 'a month', es: 'al mes' },
      buy: { en: 'Buy monthly plan', es: 'Comprar plan mensual' },
    },
    annual: {
      name: { en: 'Annual', es: 'Anual' },
      period: { en: 'a year', es: 'al año' },
      buy: { en: 'Buy annual plan', es: 'Comprar plan anual' },
    },
  },
  currentPlan: { en: 'Current plan', es: 'Plan actual' },
  openPatients: { en: 'Go to patients', es: 'Ir a pacientes' },
  restore: { en: 'Restore purchase', es: 'Restaurar compra' },
  restored: { en: 'Your subscription is active.', es: 'Tu suscripción está activa.' },
  nothingToRestore: {
    en: 'There is no active purchase to restore.',
    es: 'No hay ninguna compra activa que restaurar.',
  },
  purchaseFailed: {
    en: 'The purchase could not be completed. Try again.',
    es: 'No se ha podido completar la compra. Inténtalo de nuevo.',
  },
  purchaseCancelled: { en: 'Purchase cancelled. Nothing has changed.', es: 'Compra cancelada. No ha cambiado nada.' },
  unavailableTitle: { en: 'Purchases are not available here', es: 'Aquí no se pueden hacer compras' },
  unavailableMessage: {
    en: 'To start or renew a monthly or annual plan, contact {{email}}.',
    es: 'Para contratar o renovar un plan mensual o anual, escribe a {{email}}.',
  },
  contact: { en: 'Write an email', es: 'Escribir un correo' },
  prompt: {
    none: {
      banner: { en: 'Subscribe to add patients and visits.', es: 'Suscríbete para añadir pacientes y citas.' },
      title: { en: 'Subscribe to make changes', es: 'Suscríbete para hacer cambios' },
      message: {
        en: 'Adding patients, visits and clinical data needs an active subscription.',
        es: 'Para añadir pacientes, citas y datos clínicos necesitas una suscripción activa.',
      },
      action: { en: 'See plans', es: 'Ver planes' },
    },
    expired: {
      banner: { en: 'Subscription expired. Read-only.', es: 'Suscripción vencida. Solo lectura.' },
      title: { en: 'Renew your subscription', es: 'Renueva tu suscripción' },
      message: {
        en: 'Your subscription has expired. You can still view, print and export everything; renew to make changes.',
        es: 'Tu suscripción ha vencido. Puedes ver, imprimir y exportar todo; renueva para hacer cambios.',
      },
      action: { en: 'Renew', es: 'Renovar' },
    },
  },
};
