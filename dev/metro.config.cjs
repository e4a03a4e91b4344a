module.exports = require('../mobile/build/create-metro-config')(__dirname);
