export default {
  titles: { contact: 'Foto del contacto', product: 'Foto del producto' },
  states: {
    empty: { label: 'Agregar foto', hint: 'Toma una o elígela de tus fotos' },
    pending: { label: 'Agregando foto…', hint: 'Solo tarda un momento' },
    available: { label: 'Cambiar foto', hint: 'Solo es visible en tu negocio' },
    missing: { label: 'Cambiar foto', hint: 'La foto aún no llega a este teléfono' },
  },
  take: 'Tomar foto',
  choose: 'Elegir de tus fotos',
  remove: 'Quitar foto',
  notReady: 'Espera a que aparezca la foto y luego guarda.',
  addFailed: 'No se pudo agregar esa foto. Prueba con otra o libera espacio.',
  cameraDenied: {
    title: 'Permite el uso de la cámara',
    message: 'Para tomar una foto, activa la cámara para HolaDía en los ajustes de tu teléfono.',
    confirm: 'Abrir ajustes',
    cancel: 'Ahora no',
  },
};
