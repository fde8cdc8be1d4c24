import type { live as english } from '@/i18n/en/live';

export const live: typeof english = {
  badge: 'EN VIVO',
  blockNumber: 'Bloque {{number}} de {{total}}',
  remaining: 'restantes',
  overtime: 'de más',
  elapsedTime: '{{time}} transcurridos',
  sinceStart: 'desde el inicio',
  next: 'Próximo',
  start: 'Empezar entrenamiento',
  earlyStartTitle: '¿Empezar este entrenamiento ahora?',
  earlyStartMessage:
    'Está previsto para el {{date}}. Al empezar se cierran las respuestas y no se puede deshacer.',
  nextBlock: 'Siguiente',
  end: 'Terminar',
  notStarted: 'Sin empezar',
  notStartedHint: 'El reloj aparece aquí cuando empieza el entrenamiento.',
  startsAt: 'Empieza a las {{time}}',
  underWay: 'Entrenamiento en curso',
  planComplete: 'Plan cumplido',
  noPlan: 'Sin bloques',
  fullTime: 'Final',
  endedAt: 'Terminó a las {{time}}',
  noBlocks: {
    title: 'Sin plan',
    message: 'Este entrenamiento no tiene bloques.',
    action: 'Agregar bloques',
  },
  alarm: { title: 'Se cumplió el tiempo: {{block}}', body: 'Toca para abrir el entrenamiento.' },
};
