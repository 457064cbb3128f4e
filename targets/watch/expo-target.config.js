const withWatchAssets = require('../../plugins/withWatchAssets');
const { dark } = require('../../src/theme/colors.json');

const WATCH_COLOR_TOKEN = /^(mood|text|surface$|border$|primaryForeground$|danger$)/;

/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = (config) => {
  withWatchAssets(config, { targetDirectory: __dirname });
  return {
    type: 'watch',
    name: 'ClearingWatch',
    displayName: config.name,
    bundleIdentifier: '.watchkitapp',
    deploymentTarget: '10.0',
    icon: `../../${config.icon}`,
    frameworks: ['SwiftUI', 'WatchConnectivity'],
    // watchOS has no light appearance.
    colors: {
      $accent: dark.primary,
      ...Object.fromEntries(
        Object.entries(dark).filter(([token]) => WATCH_COLOR_TOKEN.test(token)),
      ),
    },
  };
};
