import type { history as english } from '@/i18n/en/history';

export const history: typeof english = {
  title: 'Temporada',
  open: 'Asistencia',
  average: 'Esta temporada',
  overSessions_one: 'en {{count}} entrenamiento',
  overSessions_other: 'de promedio en {{count}} entrenamientos',
  seasonRate: '{{count}} de {{total}} esta temporada',
  noPlayerSessions: 'No se tomó asistencia desde que se sumó.',
  missedLastThree: 'Faltaron a los últimos tres',
  nobodyMissed: 'Todos vinieron al menos a uno',
  export: 'Exportar como planilla',
  fileName: 'asistencia.csv',
  empty: {
    title: 'Sin asistencia todavía',
    message: 'Toma asistencia en un entrenamiento y la temporada empieza aquí.',
  },
};
