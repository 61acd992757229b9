module.exports = require('@steady/app/metro.config');
