import { GOAL_STATUS_NAMES } from '@mesura/domain/goals';

export const goals = {
  emptyTitle: { en: 'No goals yet', es: 'Aún no hay metas' },
  emptyMessage: {
    en: 'Set a target for weight, waist, body fat or BMI. The patient follows it on their Home.',
    es: 'Fija una meta de peso, cintura, grasa corporal o IMC. El paciente la seguirá desde su Inicio.',
  },
  patientEmpty: {
    en: 'The goals you agree on with your nutritionist will show here.',
    es: 'Aquí verás las metas que acuerdes con tu nutricionista.',
  },
  past: { en: 'Past goals', es: 'Metas anteriores' },
  statuses: GOAL_STATUS_NAMES,
  overdue: { en: 'Overdue', es: 'Vencida' },
  noData: { en: 'No data yet', es: 'Aún no hay datos' },
  barLabel: { en: '{{metric}} goal', es: 'Meta: {{metric}}' },
  latest: { en: '{{value}} now', es: '{{value}} ahora' },
  range: { en: 'From {{start}} to {{target}}', es: 'De {{start}} a {{target}}' },
  dueBy: { en: 'by {{date}}', es: 'para el {{date}}' },
  achievedOn: { en: 'reached on {{date}}', es: 'lograda el {{date}}' },

  add: { en: 'Add goal', es: 'Añadir meta' },
  edit: { en: 'Edit goal', es: 'Editar meta' },
  startValue: { en: 'Start value', es: 'Valor inicial' },
  targetValue: { en: 'Target value', es: 'Valor meta' },
  deadline: { en: 'Deadline', es: 'Fecha límite' },
  drop: { en: 'Drop', es: 'Descartar' },
  dropped: { en: 'Goal dropped', es: 'Meta descartada' },
  resume: { en: 'Resume', es: 'Retomar' },
};
