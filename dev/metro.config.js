const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

module.exports = {
  ...getDefaultConfig(__dirname),
  watchFolders: ['../src', '../assets', '../node_modules'].map((directory) =>
    path.resolve(__dirname, directory),
  ),
};
