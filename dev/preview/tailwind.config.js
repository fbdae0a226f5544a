module.exports = require('@parciometro/mobile/tailwind.config');
