export default {
  // The plugin loads app.config.js, which requires the production environment.
  expo: false,
  workspaces: {
    '.': {
      entry: [
        'app.config.js',
        'bench/{deviceWork,run}.js',
        'dev/{phone,preview}/{index.js,app.config.js,metro.config.cjs}',
        'plugins/*.cjs',
        'scripts/writeFunctionsLockfile.js',
        'test/bundle/*.test.js',
      ],
      // Named only in configuration strings, or linked natively by Expo.
      ignoreDependencies: [
        '@babel/plugin-transform-modules-commonjs',
        'expo-build-properties',
        'expo-dev-client',
        'expo-system-ui',
        'sirv-cli',
      ],
    },
  },
};
