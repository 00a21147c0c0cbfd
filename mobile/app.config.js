const baseConfig = require('./baseConfig');

module.exports = function createReleaseConfig() {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl?.startsWith('https://')) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be the server's https:// address in a release build, got ${apiUrl}`,
    );
  }
  return baseConfig;
};
