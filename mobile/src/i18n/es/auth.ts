import type { auth as english } from '@/i18n/en/auth';

export const auth: typeof english = {
  tagline: 'Equipos listos antes del silbato.',
  signIn: 'Ingresar',
  signOut: 'Cerrar sesión',
  email: 'Correo',
  password: 'Contraseña',
  emailLink: 'Enviarme un enlace',
  haveLink: 'Tengo un enlace',
  newHere: '¿Primera vez? Pide una invitación al administrador de tu división.',
  backToSignIn: 'Volver al ingreso',
  refusalAdvice: 'Revisa tu correo y tu contraseña, o pide un enlace para ingresar.',
  linkSent: {
    title: 'Revisa tu correo',
    message: 'Si {{email}} es de un miembro, le llegará un enlace. Sirve por 30 minutos.',
  },
  expired: {
    title: 'Vuelve a ingresar',
    message: 'Los cambios sin enviar están guardados y saldrán cuando ingreses.',
  },
  accessEnded: {
    title: 'Ya no tienes acceso',
    message: 'Se borraron de este teléfono los datos de la división y los cambios sin enviar.',
  },
  unsent: {
    title_one: '¿Descartar {{count}} cambio sin enviar?',
    title_other: '¿Descartar {{count}} cambios sin enviar?',
    message_one: 'Solo está en este teléfono y se perderá si continúas.',
    message_other: 'Solo están en este teléfono y se perderán si continúas.',
  },
  pasteLink: {
    title: 'Usa tu enlace',
    subtitle: 'Copia el enlace de tu invitación o del correo de ingreso.',
    label: 'Enlace',
    invalid: 'Ese no es un enlace de Ruckcall. Copia la dirección completa.',
  },
  magic: {
    title: 'Ingresa con tu enlace',
    replacesSignIn: 'Ya ingresaste. Esto cambia a la cuenta y la división del enlace.',
    refusalAdvice:
      'Cada enlace sirve una sola vez. Pide un enlace nuevo o que te reenvíen la invitación.',
    signedIn: 'Ya ingresaste.',
    setPassword: 'Nueva contraseña',
  },
  welcome: {
    title: 'Te damos la bienvenida a {{division}}',
    subtitle: 'Cuéntale a la división quién eres.',
    password: 'Elige una contraseña',
    submit: 'Empezar',
  },
};
