const path = require("node:path");

const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);
// src/ and node_modules/ are outside this project root.
config.watchFolders = [path.dirname(__dirname)];
// Images written here would otherwise trigger Fast Refresh.
config.resolver.blockList = [config.resolver.blockList, /[\\/](\.venv|\.media|screenshots|test-results)[\\/]/].flat();

module.exports = config;
