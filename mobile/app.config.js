const englishPermissionTexts = require('./permissions/en.json');

// Info.plist needs a base text for each permission; `locales` in app.json adds the translations.
module.exports = ({ config }) => ({
  ...config,
  ios: { ...config.ios, infoPlist: { ...config.ios?.infoPlist, ...englishPermissionTexts.ios } },
});
