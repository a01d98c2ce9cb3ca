const path = require('node:path')
const { getDefaultConfig } = require('expo/metro-config')
const { withNativeWind } = require('nativewind/metro')

/** The one bundler setup of both entry points. */
module.exports = function metroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot)
  config.watchFolders = [__dirname]
  // A module runs at its first use, so screens and data that the launch does not need cost it nothing.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  })
  return withNativeWind(config, {
    input: path.join(__dirname, 'global.css'),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  })
}
