const { getDefaultConfig } = require('expo/metro-config');

/**
 * @param {string} projectRoot
 * @returns {import('expo/metro-config').MetroConfig}
 */
module.exports = function createMetroConfig(projectRoot) {
    const config = getDefaultConfig(projectRoot);
    // As `\u` escapes, the Hebrew, Arabic and Russian texts are three times as large.
    config.transformer.minifierConfig.output.ascii_only = false;
    // date-fns-tz imports only `getDefaultOptions` from the index of date-fns, which would bundle every function.
    config.resolver.resolveRequest = (context, moduleName, platform) =>
        context.resolveRequest(
            context,
            moduleName === 'date-fns' &&
                context.originModulePath.includes('date-fns-tz')
                ? 'date-fns/getDefaultOptions'
                : moduleName,
            platform,
        );
    return config;
};
