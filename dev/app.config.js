// The production configuration plus the web platform. Native settings stay in the root project,
// from which the development build is made.
const { name, slug, scheme, version, userInterfaceStyle } = require('../app.json').expo;

module.exports = {
  name,
  slug,
  scheme,
  version,
  userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
  web: { output: 'single', favicon: require.resolve('../assets/icon.png') },
  experiments: { reactCompiler: true },
};
