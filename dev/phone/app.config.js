const baseConfig = require('../../mobile/baseConfig');

// Separate identifiers let the dev client install beside the release app.
module.exports = {
  ...baseConfig,
  name: 'Pastwise Dev',
  scheme: 'pastwise-dev',
  android: { ...baseConfig.android, package: `${baseConfig.android.package}.dev` },
  ios: {
    ...baseConfig.ios,
    bundleIdentifier: `${baseConfig.ios.bundleIdentifier}.dev`,
    infoPlist: { NSAppTransportSecurity: { NSAllowsLocalNetworking: true } },
  },
};
