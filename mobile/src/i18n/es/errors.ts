import type { errors as english } from '@/i18n/en/errors';

export const errors: typeof english = {
  network: 'No se puede conectar con Ruckcall. Revisa la señal e inténtalo de nuevo.',
  server: 'Ruckcall no responde. Inténtalo de nuevo en un momento.',
  storage:
    'No se guardó: puede que el teléfono no tenga espacio. Libera un poco e inténtalo de nuevo.',
  unexpected: 'Algo salió mal. Inténtalo de nuevo.',
  call: 'Este teléfono no puede llamar. El número es {{phoneNumber}}.',
  offlineTitle: 'Sin conexión',
  loadTitle: 'No se pudo cargar',
  denied: {
    title: 'Acceso denegado',
    message:
      'Tu rol no puede abrir esto. Si lo necesitas, consulta al administrador de tu división.',
  },
  notFound: {
    title: 'No encontrado',
    message: 'Puede que se haya eliminado o que sea de otra división.',
  },
  render: {
    title: 'Algo salió mal',
    message: 'Esta pantalla tuvo un problema. Tus cambios siguen guardados en este teléfono.',
  },
  launch: {
    title: 'Ruckcall no puede iniciarse',
    message:
      'No se abrieron los datos guardados en este teléfono. Comprueba que haya espacio libre e inténtalo de nuevo.',
    reset: 'Borrar los datos del teléfono',
    resetTitle: '¿Borrar los datos del teléfono?',
    resetMessage: 'Se pierden los cambios sin enviar. Todo lo demás vuelve cuando ingresas.',
  },
  codes: {
    invalid_request: 'Hay datos que no se aceptaron. Revísalos e inténtalo de nuevo.',
    invalid_credentials: 'Invitación no encontrada o vencida',
    token_expired: 'Vuelve a ingresar.',
    token_revoked: 'Vuelve a ingresar.',
    member_deactivated: 'Ya no tienes acceso a esta división.',
    forbidden: 'Tu rol no permite hacer eso.',
    not_found: 'Eso ya no existe.',
    rate_limited: 'Demasiados intentos. Espera unos minutos e inténtalo de nuevo.',
    server_error: 'Ruckcall no responde. Inténtalo de nuevo en un momento.',
    duplicate_id: 'Eso ya se había agregado.',
    limit_reached: 'La división llegó a su límite.',
    wrong_password: 'Esa no es tu contraseña actual.',
    last_admin: 'La división necesita un administrador. Primero nombra a otra persona.',
    member_already_active: 'Esa persona ya se unió.',
    member_not_staff: 'Esa persona ya no es parte del staff.',
    unknown_position: 'Ese puesto cambió de nombre o se quitó.',
    session_cancelled: 'Ese entrenamiento se canceló.',
    session_ended: 'Ese entrenamiento ya había terminado.',
    responses_closed: 'Ese entrenamiento ya había empezado. Avisa a un entrenador.',
    block_not_started: 'Ese bloque no había empezado.',
    block_already_started: 'No se puede quitar un bloque que ya empezó.',
    teams_changed: 'Otra persona cambió los equipos.',
    reminder_too_soon: 'Ya se avisó a las familias hace unos minutos.',
    content_too_large: 'Ese archivo pesa más de 10 MB. Elige uno más chico.',
    unsupported_file_type: 'Ese archivo no es JPEG, PNG ni PDF. Elige otro.',
    file_unavailable: 'El archivo ya no está disponible. Envíalo de nuevo.',
    unknown_document_kind: 'La gira ya no pide ese documento.',
    receipt_already_reviewed: 'Ese comprobante ya fue revisado.',
    currency_locked: 'La moneda no se puede cambiar cuando ya hay pagos.',
    roster_empty: 'No contiene jugadores.',
    roster_too_large:
      'Ese archivo pesa más de 2 MB. Quita imágenes u otras hojas e inténtalo de nuevo.',
    roster_too_many_rows: 'Tiene más de 1000 filas. Divídelo e importa cada parte.',
    roster_workbook_too_large:
      'Ese archivo de Excel es demasiado grande. Guarda la hoja del plantel como CSV.',
    roster_legacy_workbook:
      'Es un archivo de Excel antiguo o con contraseña. Guárdalo como XLSX o CSV sin contraseña.',
    roster_unsupported_format: 'Solo se pueden importar archivos CSV y XLSX.',
    roster_malformed:
      'Está dañado o tiene comillas sin cerrar. Vuelve a guardarlo desde tu planilla.',
  },
};
