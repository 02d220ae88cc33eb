export const link = {
  title: { en: 'Link nutritionist', es: 'Vincular nutricionista' },
  code: { en: 'Invite code', es: 'Código de invitación' },
  enterCode: { en: 'Enter your code', es: 'Escribe tu código' },
  intro: {
    en: 'Your nutritionist sends you a 6-character code by email. Ask them for one if you have none.',
    es: 'Tu nutricionista te envía por correo un código de 6 caracteres. Si no lo tienes, pídeselo.',
  },
  transferIntro: {
    en: 'With a code from a new nutritionist, your file goes with you. Nothing moves until you confirm.',
    es: 'Con el código de otro nutricionista, tu expediente se va contigo. Nada se mueve hasta que lo confirmes.',
  },
  birthDateHint: {
    en: 'Enter it to confirm that this file is yours.',
    es: 'Indícala para confirmar que este expediente es tuyo.',
  },
  currentNutritionist: { en: 'Now with {{name}}', es: 'Ahora con {{name}}' },
  newNutritionist: { en: 'Your new nutritionist', es: 'Tu nuevo nutricionista' },
  consequences: { en: 'If you confirm', es: 'Si confirmas' },
  whatMoves: {
    en: 'Your whole file moves: details, evaluations, measurements, goals, recommendations, meal plans, diary, past visits and the notes from those visits.',
    es: 'Se traslada todo tu expediente: datos, evaluaciones, mediciones, metas, recomendaciones, planes, diario, citas pasadas y las notas de esas citas.',
  },
  losesAccess: { en: '{{name}} will no longer see any of it.', es: '{{name}} dejará de verlo.' },
  cancelledVisits_one: { en: 'This visit will be cancelled:', es: 'Se cancelará esta cita:' },
  cancelledVisits_other: { en: 'These visits will be cancelled:', es: 'Se cancelarán estas citas:' },
  noCancelledVisits: { en: 'You have no upcoming visits to cancel.', es: 'No tienes próximas citas que cancelar.' },
  ownCodeWarning: {
    en: "The code must be your own. A relative's code would mix their file with yours.",
    es: 'El código debe ser tuyo. El de un familiar mezclaría su expediente con el tuyo.',
  },
  confirmTransfer: { en: 'Confirm transfer', es: 'Confirmar traslado' },
  transferred: { en: 'Your file is now with {{name}}.', es: 'Tu expediente ya está con {{name}}.' },
  noNutritionistTitle: { en: 'You have no nutritionist', es: 'No tienes nutricionista' },
  noNutritionistMessage: {
    en: 'Your file and diary are still yours. Enter an invite code to share them with someone new.',
    es: 'Tu expediente y tu diario siguen siendo tuyos. Escribe un código de invitación para compartirlos.',
  },
};
