import type { responses as english } from '@/i18n/en/responses';

export const responses: typeof english = {
  groups: {
    session: { yes: 'Van', no: 'No van', pending: 'Pendientes' },
    tour: { yes: 'Viajan', no: 'No viajan', pending: 'Pendientes' },
  },
  answers: {
    session: { yes: 'Va', no: 'No va', pending: 'Sin respuesta' },
    tour: { yes: 'Viaja', no: 'No viaja', pending: 'Sin respuesta' },
  },
  notAnswered: 'Todavía sin responder',
  answeredByYou: 'Respondiste tú, {{day}}',
  answeredBy: 'Respondió {{name}}, {{day}}',
  closed: 'Ya no se puede responder por este entrenamiento.',
  noChildren: {
    title: 'Aún no tienes jugadores vinculados',
    message: 'Pide al administrador de tu división que vincule a tu hijo o hija.',
  },
  note: {
    open: 'Nota sobre {{name}}',
    title: 'Agregar nota',
    label: 'Nota para los entrenadores',
    placeholder: 'Ej.: Llega 10 minutos tarde',
  },
  remind: {
    action: 'Recordar',
    offline: 'Requiere conexión',
    sent_zero: 'Ninguna de estas familias recibe correos.',
    sent_one: 'Recordatorio enviado a {{count}} familiar.',
    sent_other: 'Recordatorio enviado a {{count}} familiares.',
    last: 'Último recordatorio: {{day}}, {{time}}',
  },
};
