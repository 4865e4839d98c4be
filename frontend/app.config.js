module.exports = function buildConfig({ config }) {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
  if (process.env.NODE_ENV === 'production' && !apiUrl.startsWith('https://')) {
    throw new Error(`EXPO_PUBLIC_API_URL must start with https:// in a production build, got "${apiUrl}"`);
  }
  return config;
};
