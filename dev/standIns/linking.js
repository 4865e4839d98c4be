/** Shows the URL that a phone would open. Browser tests read it from the dialog, which they dismiss. */
export const linking = {
  async openUrl(url) {
    if (window.confirm(`Open ${url}`)) {
      window.open(url, '_blank', 'noopener');
    }
  },
  openSettings: async () => window.alert('On a phone, this opens the system settings.'),
};
