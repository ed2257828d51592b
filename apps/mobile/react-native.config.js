const { watchLinking } = require('./watch.config');

module.exports = { dependencies: watchLinking };
