import type { medical as english } from '@/i18n/en/medical';

export const medical: typeof english = {
  contacts: 'Contactos médicos',
  addContact: 'Agregar contacto',
  editContact: 'Editar contacto',
  editName: 'Editar a {{name}}',
  name: 'Nombre',
  role: 'Función (opcional)',
  rolePlaceholder: 'Ej.: Médica del club',
  phone: 'Teléfono',
  notes: 'Notas médicas',
  notesToday: 'Notas médicas de hoy',
  notExpected: 'Hoy no van',
  noNotes: 'Sin alergias ni medicación registradas',
  allergicTo: 'Alergias: {{allergies}}',
  savedOffline: 'Guardado aquí. Se abre sin conexión.',
  empty: {
    title: 'Sin contactos médicos',
    adminMessage: 'Agrega al médico o kinesiólogo del club para llamarlo en dos toques.',
    message: 'El administrador de tu división todavía no agregó ninguno.',
  },
  delete: {
    action: 'Eliminar contacto',
    title: '¿Eliminar a {{name}}?',
    message: 'Su número desaparecerá de todos los teléfonos.',
  },
};
