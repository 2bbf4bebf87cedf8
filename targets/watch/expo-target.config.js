// app.config.ts registers the TypeScript loader before this file is read.
const { THEME_COLORS } = require('../../lib/theme/tokens');

const colors = THEME_COLORS.dark;

/** @type {import('@bacons/apple-targets/app.plugin').Config} */
module.exports = {
  type: 'watch',
  name: 'PacelaneWatch',
  displayName: 'Pacelane',
  bundleIdentifier: '.watchkitapp',
  deploymentTarget: '10.0',
  icon: '../../assets/images/icon.png',
  images: { logo: '../../assets/images/splash-icon.png' },
  colors: {
    $accent: colors.accent,
    brand: colors.primary,
    heartRate: colors['heart-rate'],
    highlight: colors.highlight,
    paceBehind: colors['pace-behind'],
  },
  frameworks: ['HealthKit', 'WatchConnectivity'],
  entitlements: { 'com.apple.developer.healthkit': true },
};
