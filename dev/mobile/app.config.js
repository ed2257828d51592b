module.exports = require('@ironcue/mobile/app.config');
