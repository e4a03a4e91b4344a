module.exports = require('./build/create-metro-config')(__dirname);
