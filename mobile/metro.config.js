const { getDefaultConfig } = require('expo/metro-config');

// Babel inlines EXPO_PUBLIC_API_URL, so a cached transform is valid for only one value of it.
module.exports = {
  ...getDefaultConfig(__dirname),
  cacheVersion: `EXPO_PUBLIC_API_URL=${process.env.EXPO_PUBLIC_API_URL}`,
};
