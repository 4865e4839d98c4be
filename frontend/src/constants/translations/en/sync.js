export default {
  offline: 'Offline',
  offlineWithChanges_one: 'Offline · {{count}} pending change',
  offlineWithChanges_other: 'Offline · {{count}} pending changes',
};
