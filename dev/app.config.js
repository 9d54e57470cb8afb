const { name, slug, scheme, extra } = require('../app.config');

module.exports = { name, slug, scheme, extra, platforms: ['ios', 'android', 'web'] };
