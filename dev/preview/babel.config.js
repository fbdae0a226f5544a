module.exports = require('@parciometro/mobile/babel.config');
