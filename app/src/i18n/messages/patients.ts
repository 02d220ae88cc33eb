import { SEX_NAMES } from '@mesura/domain/patients';

export const patients = {
  greeting: { en: 'Hello, {{name}}', es: 'Hola, {{name}}' },
  search: { en: 'Search by name', es: 'Buscar por nombre' },
  emptyTitle: { en: 'No patients yet', es: 'Aún no hay pacientes' },
  emptyMessage: {
    en: 'Invite your first patient, or bring them all from a spreadsheet.',
    es: 'Invita a tu primer paciente o tráelos a todos desde una hoja de cálculo.',
  },
  noMatchTitle: { en: 'No patient matches', es: 'Ningún paciente coincide' },
  noMatchMessage: {
    en: 'Check the spelling, or try part of the name.',
    es: 'Revisa cómo lo has escrito o prueba con parte del nombre.',
  },
  filter: { en: 'Patients to show', es: 'Pacientes que se muestran' },
  filters: {
    current: { en: 'All', es: 'Todos' },
    attention: { en: 'Needs attention ({{patientCount}})', es: 'Por atender ({{patientCount}})' },
    archived: { en: 'Archived ({{patientCount}})', es: 'Archivados ({{patientCount}})' },
  },
  status: {
    archived: { en: 'Archived', es: 'Archivado' },
    pending: { en: 'Invited', es: 'Invitado' },
    linked: { en: 'Linked', es: 'Vinculado' },
    unlinked: { en: 'No app', es: 'Sin app' },
    transferred: { en: 'Transferred', es: 'Trasladado' },
  },
  noVisits: { en: 'No visits yet', es: 'Aún sin citas' },
  lastVisit: { en: 'Last visit {{date}}', es: 'Última cita: {{date}}' },
  lastVisitToday: { en: 'Last visit today', es: 'Última cita: hoy' },
  nextVisit: { en: 'Next visit {{time}}', es: 'Próxima cita: {{time}}' },
  age_one: { en: '{{count}} y', es: '{{count}} año' },
  age_other: { en: '{{count}} y', es: '{{count}} años' },

  file: { en: 'Patient file', es: 'Expediente' },
  details: { en: 'Patient details', es: 'Datos del paciente' },
  moreActions: { en: 'More actions', es: 'Más acciones' },
  archive: { en: 'Archive patient', es: 'Archivar paciente' },
  archiveHint: {
    en: 'For someone who has finished. They keep their file, visits and app.',
    es: 'Para quien ya terminó. Conserva su expediente, sus citas y la app.',
  },
  archived: { en: 'Patient archived', es: 'Paciente archivado' },
  restore: { en: 'Restore', es: 'Restaurar' },
  birthDate: { en: 'Date of birth', es: 'Fecha de nacimiento' },
  phone: { en: 'Phone', es: 'Teléfono' },
  sex: { en: 'Sex', es: 'Sexo' },
  sexes: SEX_NAMES,

  invite: { en: '+ Invite patient', es: '+ Invitar paciente' },
  inviteTitle: { en: 'Invite patient', es: 'Invitar paciente' },
  sendInvite: { en: 'Send invite', es: 'Enviar invitación' },
  sendNewCode: { en: 'Send a new code', es: 'Enviar un código nuevo' },
  addPatient: { en: 'Add patient', es: 'Añadir paciente' },
  openFile: { en: 'Open file', es: 'Abrir expediente' },
  emailHint: {
    en: 'Leave it blank for a patient who will not use the app.',
    es: 'Déjalo en blanco si el paciente no va a usar la app.',
  },
  emailChangeHint: {
    en: 'Changing it cancels the current invite code.',
    es: 'Si lo cambias, el código de invitación actual dejará de servir.',
  },
  addedWithoutInvite: {
    en: 'Added without an invite. You can invite them later from their details.',
    es: 'Añadido sin invitación. Puedes enviarla más tarde desde sus datos.',
  },
  codeExplanation: {
    en: 'We are emailing it to {{email}}. It works once, until {{date}}.',
    es: 'Lo enviamos por correo a {{email}}. Sirve una vez, hasta el {{date}}.',
  },
  codeExpired: { en: 'The invite code expired on {{date}}.', es: 'El código de invitación caducó el {{date}}.' },
  copyCode: { en: 'Copy', es: 'Copiar' },
  codeCopied: { en: 'Code copied', es: 'Código copiado' },
  shareCode: { en: 'Share', es: 'Compartir' },
  inviteCopied: { en: 'Invite copied. Paste it into a message.', es: 'Invitación copiada. Pégala en un mensaje.' },
  shareMessage: {
    en: 'Join me on Mesura with the code {{code}}: {{url}}',
    es: 'Únete a Mesura con el código {{code}}: {{url}}',
  },

  appAccess: { en: 'App access', es: 'Acceso a la app' },
  notInvited: { en: 'No account is linked to this file.', es: 'Este expediente no tiene ninguna cuenta vinculada.' },
  emailRequired: {
    en: 'Add an email to their details to invite them.',
    es: 'Añade un correo a sus datos para enviar la invitación.',
  },
  linkedTo: { en: 'Linked to the account {{email}}.', es: 'Vinculado a la cuenta {{email}}.' },
  differentEmail: {
    en: 'This is not the address on file. Unlink it if it is not your patient.',
    es: 'No es el correo del expediente. Desvincúlalo si no es tu paciente.',
  },
  unlink: { en: 'Unlink account', es: 'Desvincular cuenta' },
  unlinkTitle: { en: 'Unlink this account?', es: '¿Desvincular esta cuenta?' },
  unlinkMessage: {
    en: '{{email}} loses access to this file and takes the diary entries they wrote, with your comments on them. The rest stays.',
    es: '{{email}} perderá el acceso a este expediente y se llevará lo que anotó en el diario, con tus comentarios. Lo demás se conserva.',
  },
};
