const { getDefaultConfig } = require('expo/metro-config');
const { join } = require('node:path');

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('pmtiles', 'tsv');
// By default only the workspaces are watched, so a change to the app itself would not reload.
config.watchFolders.push(join(__dirname, '../src'), join(__dirname, '../assets'));

module.exports = config;
