export const auth = {
  tagline: { en: 'One file for nutritionist and patient.', es: 'Un solo expediente para nutricionista y paciente.' },
  signIn: { en: 'Sign in', es: 'Iniciar sesión' },
  createAccount: { en: 'Create account', es: 'Crear cuenta' },
  haveAccount: { en: 'I already have an account', es: 'Ya tengo una cuenta' },
  forgotPassword: { en: 'Forgot your password?', es: '¿Olvidaste tu contraseña?' },
  staySignedIn: { en: 'Stay signed in', es: 'Mantener la sesión iniciada' },
  password: { en: 'Password', es: 'Contraseña' },
  currentPassword: { en: 'Current password', es: 'Contraseña actual' },
  newPassword: { en: 'New password', es: 'Contraseña nueva' },
  passwordHint: { en: 'At least {{min}} characters.', es: 'Al menos {{min}} caracteres.' },
  practiceName: { en: 'Practice name', es: 'Nombre de la consulta' },
  practiceNameHint: {
    en: 'Optional. Patients see it in the app and on reports.',
    es: 'Opcional. Tus pacientes lo ven en la app y en los informes.',
  },
  inviteCodeHint: {
    en: 'From your nutritionist. You can also enter it later.',
    es: 'Te lo da tu nutricionista. También puedes escribirlo más tarde.',
  },
  chooseRole: { en: 'Your role', es: 'Tu perfil' },
  roles: {
    nutritionist: {
      title: { en: 'I am a nutritionist', es: 'Soy nutricionista' },
      description: {
        en: 'Run your practice: files, agenda and plans.',
        es: 'Gestiona tu consulta: expedientes, agenda y planes.',
      },
    },
    patient: {
      title: { en: 'I am a patient', es: 'Soy paciente' },
      description: { en: 'Follow your progress and keep your diary.', es: 'Sigue tu progreso y lleva tu diario.' },
    },
  },
  reset: {
    title: { en: 'Reset password', es: 'Restablecer contraseña' },
    instructions: {
      en: 'Enter the email of your account and we will send you a code.',
      es: 'Escribe el correo de tu cuenta y te enviaremos un código.',
    },
    sendCode: { en: 'Send code', es: 'Enviar código' },
    codeSent: {
      en: 'If {{email}} has an account, a code is on its way. It lasts {{minutes}} minutes.',
      es: 'Si {{email}} tiene una cuenta, recibirá un código. Dura {{minutes}} minutos.',
    },
    code: { en: 'Code', es: 'Código' },
    save: { en: 'Save and sign in', es: 'Guardar e iniciar sesión' },
    restart: { en: 'Ask for another code', es: 'Pedir otro código' },
  },
};
