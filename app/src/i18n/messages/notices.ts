import { APPOINTMENT_NOTICE_TITLES } from '@mesura/domain/notices';

export const notices = {
  unread: { en: 'Unread', es: 'Sin leer' },
  buttonWithCount: { en: 'Notices, {{unreadCount}} unread', es: 'Avisos, {{unreadCount}} sin leer' },
  unreadCount: { en: '{{unreadCount}} unread', es: '{{unreadCount}} sin leer' },
  receivedAt: { en: 'Received {{time}}', es: 'Recibido el {{time}}' },
  markAllRead: { en: 'Mark all as read', es: 'Marcar todo como leído' },
  emptyTitle: { en: 'No notices yet', es: 'Aún no hay avisos' },
  emptyMessage: {
    en: 'Reminders and changes to your visits will appear here.',
    es: 'Aquí verás los recordatorios y los cambios en tus citas.',
  },
  channelName: { en: 'Visits and notices', es: 'Citas y avisos' },
  openToRead: { en: 'Open Mesura to see it.', es: 'Abre Mesura para verlo.' },
  permission: {
    prompt: { en: 'Get reminders on this device.', es: 'Recibe recordatorios en este dispositivo.' },
    turnOn: { en: 'Turn on', es: 'Activar' },
    remindMe: { en: 'Remind me', es: 'Recordármelo' },
    denied: {
      en: 'Notifications are off on this device, so reminders appear only here.',
      es: 'Las notificaciones están desactivadas en este dispositivo: los recordatorios solo aparecen aquí.',
    },
  },
  titles: {
    ...APPOINTMENT_NOTICE_TITLES,
    patientLinked: { en: 'Patient linked', es: 'Paciente vinculado' },
    diaryCommented: { en: 'New diary comment', es: 'Nuevo comentario en tu diario' },
    recommendationPublished: { en: 'New recommendation', es: 'Nueva recomendación' },
    planPublished: { en: 'New meal plan', es: 'Nuevo plan de comidas' },
    patientTransferredIn: { en: 'File received', es: 'Expediente recibido' },
    patientTransferredOut: { en: 'Patient transferred', es: 'Paciente trasladado' },
    patientAccountDeleted: { en: 'Patient account deleted', es: 'Cuenta de paciente eliminada' },
    practiceClosed: { en: 'Practice closed', es: 'Consulta cerrada' },
  },
  messages: {
    patientLinked: { en: '{{name}} accepted your invite.', es: '{{name}} ha aceptado tu invitación.' },
    patientLinkedWithOtherEmail: {
      en: 'The invite for {{name}} was used by {{email}}, which is not the address you invited. Unlink it if it is not theirs.',
      es: 'La invitación de {{name}} la ha usado {{email}}, que no es el correo que invitaste. Desvincúlalo si no es suyo.',
    },
    diaryCommented: {
      en: '{{name}} commented on your diary for {{date}}.',
      es: '{{name}} ha comentado tu diario del {{date}}.',
    },
    recommendationPublished: {
      en: '{{name}} sent you a recommendation.',
      es: '{{name}} te ha enviado una recomendación.',
    },
    planPublished: { en: '{{name}} published your meal plan.', es: '{{name}} ha publicado tu plan de comidas.' },
    patientTransferredIn: {
      en: '{{name}} joined your practice with their file.',
      es: '{{name}} se ha unido a tu consulta con su expediente.',
    },
    patientTransferredInWithOtherEmail: {
      en: '{{name}} joined with their file, using the invite for {{invitedName}}. Their address, {{email}}, is not the one you invited. If they are someone else, invite {{invitedName}} again.',
      es: '{{name}} se ha unido con su expediente usando la invitación de {{invitedName}}. Su correo, {{email}}, no es el que invitaste. Si es otra persona, vuelve a invitar a {{invitedName}}.',
    },
    patientTransferredOut: {
      en: '{{name}} moved to another nutritionist. Any upcoming visits are cancelled.',
      es: '{{name}} se ha trasladado a otra consulta. Si tenía próximas citas, se han cancelado.',
    },
    patientAccountDeleted: {
      en: '{{name}} deleted their account. You keep the file, and any upcoming visits are cancelled.',
      es: '{{name}} ha eliminado su cuenta. Conservas el expediente; si tenía próximas citas, se han cancelado.',
    },
    practiceClosed: {
      en: '{{name}} no longer uses Mesura. Any upcoming visits are cancelled, and you keep your file.',
      es: '{{name}} ya no usa Mesura. Si tenías próximas citas, se han cancelado; conservas tu expediente.',
    },
  },
};
