module.exports = require('@ironcue/mobile/babel.config');
