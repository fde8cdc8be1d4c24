import type { home as english } from '@/i18n/en/home';

export const home: typeof english = {
  nextSession: 'Próximo entrenamiento',
  myTeam: 'Mi equipo',
  myDraftTeam: 'Mi equipo · borrador',
  myFamily: 'Mi familia',
  countdown: {
    started: 'Ya empezó',
    minutes: 'En {{count}} min',
    hours: 'En {{count}} horas',
    days_one: 'Mañana',
    days_other: 'En {{count}} días',
  },
  nextStep: {
    buildTeams: 'Armar equipos',
    publishTeams: 'Publicar equipos',
    takeAttendance: 'Tomar asistencia',
    followLive: 'Seguir en vivo',
    seeResponses: 'Ver quién va',
  },
  duty: {
    referee: { title: 'Eres el árbitro', subtitle: 'Mira los equipos' },
    timekeeper: { title: 'Controlas el tiempo', subtitle: 'Sigue los bloques' },
  },
  setup: {
    title: 'Preparemos {{division}}',
    progress: 'Primeros pasos · {{count}} de {{total}}',
    player: { title: 'Agrega tu primer jugador', subtitle: 'De a uno o desde una planilla' },
    families: { title: 'Invita a las familias', subtitle: 'Responden por sus hijos con un toque' },
    session: { title: 'Crea un entrenamiento', subtitle: 'Uno solo o todas las semanas' },
  },
  trial: {
    title_one: '{{count}} ficha por completar',
    title_other: '{{count}} fichas por completar',
    message: 'A {{name}} le faltan el año de nacimiento, el nivel y la ficha médica.',
    action: 'Completar la ficha',
  },
};
