const { expo } = require('../app.json');

// These fields affect native builds only, and their paths are relative to the repository root.
const { plugins, android, icon, ...sharedConfig } = expo;

module.exports = {
  ...sharedConfig,

  platforms: [...expo.platforms, 'web'],
};
