const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { createPreviewMiddleware } = require('./previewMiddleware.cjs');

/** Selects react-native-web as the renderer. Every other module resolves to itself. */
function resolveRequest(context, moduleName, platform) {
  const rendererName = moduleName === 'react-native' ? 'react-native-web' : moduleName;
  return context.resolveRequest(
    { ...context, preferNativePlatform: false },
    rendererName,
    platform,
  );
}

module.exports = mergeConfig(getDefaultConfig(path.join(__dirname, '..')), {
  resolver: { platforms: ['web'], resolveRequest },
  serializer: { getModulesRunBeforeMainModule: () => [] },
  transformer: { assetRegistryPath: 'react-native-web/dist/modules/AssetRegistry' },
  server: { enhanceMiddleware: (middleware) => createPreviewMiddleware().use(middleware) },
});
