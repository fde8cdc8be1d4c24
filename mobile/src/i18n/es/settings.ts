import type { settings as english } from '@/i18n/en/settings';

export const settings: typeof english = {
  title: 'Ajustes',
  account: 'Cuenta',
  preferences: 'Preferencias',
  language: 'Idioma',
  emailLanguageUnchanged:
    'Los correos siguen en el idioma anterior. Vuelve a elegir cuando tengas conexión.',
  appearance: 'Apariencia',
  appearances: { system: 'Sistema', light: 'Clara', dark: 'Oscura' },
  membersHint: 'Invitaciones, roles y familias',
  division: {
    section: 'División',
    title: 'Ajustes de la división',
    hint: 'Nombre, tamaño de equipo y puestos',
    name: 'Nombre de la división',
    minimum: 'Mínimo de jugadores por equipo',
    suggestionsEnabled: {
      title: 'Sugerir soluciones',
      subtitle: 'Cuando un equipo no llega al mínimo',
    },
    usesPositions: {
      title: 'Trabajar por puestos',
      subtitle: 'Reparte los puestos y muestra los que faltan',
    },
  },
  positions: {
    title: 'Puestos',
    position: 'Puesto {{number}}',
    add: 'Agregar puesto',
    usePreset: 'Empezar con una lista',
    presets: {
      simple: { title: 'Forwards y backs', names: 'Forward, Back' },
      full: {
        title: 'Todos los puestos',
        names:
          'Pilar, Hooker, Segunda línea, Ala, Octavo, Medio scrum, Apertura, Centro, Wing, Fullback',
      },
    },
    removalTitle: '¿Quitar puestos en uso?',
    removalMessage_one: '{{count}} jugador quedará sin puesto.',
    removalMessage_other: '{{count}} jugadores quedarán sin puesto.',
  },
  profile: {
    title: 'Nombre y teléfono',
    name: 'Tu nombre',
    phone: 'Teléfono (opcional)',
    phoneHint: 'Solo lo ve el staff, para llamarte en una emergencia.',
  },
  password: {
    title: 'Cambiar contraseña',
    current: 'Contraseña actual',
    new: 'Nueva contraseña',
    forgotten: '¿La olvidaste? Cierra sesión y pide un enlace para ingresar.',
    consequence: 'Se cerrará la sesión en tus otros teléfonos.',
    changed: 'Contraseña cambiada',
  },
  notifications: {
    title: 'Avisos',
    emails: 'Correos de entrenamientos',
    emailsHint: 'Nuevos, cambios, cancelaciones y recordatorios',
    phone: 'En este teléfono',
    phoneHint: 'Entrenamientos nuevos y fin de bloque',
    on: 'Activados',
    turnOn: 'Activar',
    prompts: {
      sessions: '¿Quieres un aviso cuando haya un entrenamiento nuevo?',
      blocks: '¿Quieres un aviso cuando se cumpla el tiempo de un bloque?',
    },
  },
  switcher: {
    open: '{{division}}: cambiar de división',
    title: 'Tus divisiones',
    onlyOne: 'Otras divisiones aparecerán aquí cuando aceptes su invitación.',
  },
  deactivate: {
    title: 'Desactivar cuenta',
    heading: '¿Te vas de Ruckcall?',
    message:
      'Saldrás de todas tus divisiones y no podrás volver a ingresar. Los jugadores, las respuestas y los comprobantes quedan en la división.',
    erase: 'Borrar también mi nombre, correo y teléfono',
    confirmTitle: '¿Desactivar tu cuenta?',
    confirmMessage: 'Se cerrará tu sesión y no podrás volver a ingresar.',
    confirm: 'Desactivar',
  },
};
