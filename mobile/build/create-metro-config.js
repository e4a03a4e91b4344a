const { getDefaultConfig } = require('expo/metro-config');
const subsetFonts = require('./subset-fonts');

module.exports = async function createMetroConfig(projectRoot) {
  await subsetFonts();
  const config = getDefaultConfig(projectRoot);
  config.resolver.assetExts.push('woff2');
  return config;
};
