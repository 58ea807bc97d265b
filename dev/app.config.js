const path = require('node:path');
const { expo } = require('../app.json');

// Config plugins affect native builds only, and their paths are relative to the repository root.
const { plugins, android, ...sharedConfig } = expo;

module.exports = {
  ...sharedConfig,
  icon: path.posix.join('..', expo.icon),
  platforms: [...expo.platforms, 'web'],
};
