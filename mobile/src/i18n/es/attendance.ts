import type { attendance as english } from '@/i18n/en/attendance';

export const attendance: typeof english = {
  title: 'Asistencia',
  all: 'Todos',
  states: { unmarked: 'Sin marcar', arrived: 'Presente', absent: 'Ausente' },
  hints: {
    arrived: 'Marca como presente',
    absent: 'Marca como ausente',
    unmarked: 'Quita la marca',
  },
  arrivedOf: '{{count}} de {{total}} presentes',
  absentCount_one: '{{count}} ausente',
  absentCount_other: '{{count}} ausentes',
  unmarkedCount: '{{count}} sin marcar',
  needsMore_one: 'Falta {{count}}',
  needsMore_other: 'Faltan {{count}}',
  hasMinimum: 'Listo',
  closeSearch: 'Cerrar búsqueda',
  openHealth: 'Ficha médica de {{name}}',
  cancelled: 'Este entrenamiento se canceló, así que no se toma asistencia.',
  emptyTeam: {
    title: 'Sin jugadores',
    message: 'Pasa jugadores a este equipo desde la pestaña Equipos.',
  },
  markRestAbsent: 'Marcar al resto como ausente',
  markedAbsent_one: '{{count}} jugador marcado como ausente',
  markedAbsent_other: '{{count}} jugadores marcados como ausentes',
  hasNoTeam: '{{name}} aún no tiene equipo',
  walkUp: {
    open: 'Agregar a alguien que vino',
    title: '¿Quién vino?',
    name: 'Nombre del jugador',
    hint: '¿No está en el plantel? Escribe su nombre para agregarlo a prueba.',
    addTrial: 'Agregar a «{{name}}» a prueba',
  },
};
