export default {
  // The plugin loads app.config.js, which requires the production environment.
  expo: false,
  workspaces: {
    '.': {
      entry: [
        'app.config.js',
        'bench/deviceWork.js',
        'dev/{phone,preview}/{index.js,app.config.js,metro.config.cjs}',
        'test/bundle/*.test.js',
      ],
    },
  },
};
