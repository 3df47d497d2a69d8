const { createRunOncePlugin } = require('expo/config-plugins');

// Prebuild applies expo-dev-client's plugin wherever it can find the package, and npm installs the
// one that dev/ needs at the root. A plugin runs once under each name, so this one takes its turn.
module.exports = createRunOncePlugin((config) => config, 'expo-dev-client');
