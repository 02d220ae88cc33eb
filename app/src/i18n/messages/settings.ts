export const settings = {
  language: { en: 'Language', es: 'Idioma' },
  importPatients: { en: 'Import patients', es: 'Importar pacientes' },
  importHint: { en: 'From Excel or CSV', es: 'Desde Excel o CSV' },
  changePassword: { en: 'Change password', es: 'Cambiar contraseña' },
  changePasswordHint: {
    en: 'Your other devices will be signed out.',
    es: 'Se cerrará la sesión en tus otros dispositivos.',
  },
  passwordChanged: { en: 'Password changed', es: 'Contraseña cambiada' },
  signOut: { en: 'Sign out', es: 'Cerrar sesión' },
  pendingTitle_one: {
    en: '{{count}} diary entry is not synced',
    es: 'Hay {{count}} entrada del diario sin sincronizar',
  },
  pendingTitle_other: {
    en: '{{count}} diary entries are not synced',
    es: 'Hay {{count}} entradas del diario sin sincronizar',
  },
  pendingMessage: {
    en: 'Pending entries stay on this device and sync when you sign in here again.',
    es: 'Las entradas pendientes se quedan en este dispositivo y se sincronizan cuando vuelvas a iniciar sesión aquí.',
  },
  deleteAccount: { en: 'Delete account', es: 'Eliminar cuenta' },
  deleteForever: { en: 'Delete my account', es: 'Eliminar mi cuenta' },
  deletionIsFinal: { en: 'This cannot be undone.', es: 'Esto no se puede deshacer.' },
  accountDeleted: { en: 'Your account has been deleted.', es: 'Tu cuenta se ha eliminado.' },
  deletionEffect: {
    nutritionist: {
      en: 'Your upcoming visits and open invites are cancelled, and your patients are told. Patients with an account keep their file and diary. Every other file is deleted, so export your practice first.',
      es: 'Se cancelan tus próximas citas e invitaciones y se avisa a tus pacientes. Quienes tienen cuenta conservan su expediente y su diario. Los demás expedientes se eliminan, así que exporta antes tu consulta.',
    },
    patient: {
      en: 'Your login is deleted and your upcoming visits are cancelled. Your nutritionist keeps your file, diary included, as their legal record. A new account will not get it back.',
      es: 'Se elimina tu acceso y se cancelan tus próximas citas. Tu nutricionista conserva tu expediente, con el diario, como registro legal. Una cuenta nueva no lo recuperará.',
    },
    unlinkedPatient: {
      en: 'Your login is deleted, with any file and diary that only you hold.',
      es: 'Se elimina tu acceso, junto con el expediente y el diario que solo tengas tú.',
    },
  },
};
