const extendConfig = require('../mobile/app.config.js');
const { expo } = require('../mobile/app.json');

// The app's own config, with its relative paths pointing back into mobile/.
const config = JSON.parse(JSON.stringify(expo).replaceAll('"./', '"../mobile/'));

module.exports = extendConfig({ config });
