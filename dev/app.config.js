const getAppConfig = require('../apps/mobile/app.config');

module.exports = (context) => ({
    ...getAppConfig(context),
    name: 'Marva Dev',
    slug: 'marva-dev',
});
