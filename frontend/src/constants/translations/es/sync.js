export default {
  offline: 'Sin conexión',
  offlineWithChanges_one: 'Sin conexión · {{count}} cambio pendiente',
  offlineWithChanges_other: 'Sin conexión · {{count}} cambios pendientes',
};
