const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);
const repositoryRoot = path.dirname(__dirname);

config.watchFolders = [repositoryRoot];
config.resolver.blockList = [
  config.resolver.blockList,
  /[/\\]server[/\\]target[/\\]/,
  /[/\\](artifacts|test-results|playwright-report)[/\\]/,
].flat();

module.exports = config;
