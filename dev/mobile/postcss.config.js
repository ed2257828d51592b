module.exports = require('@ironcue/mobile/postcss.config');
