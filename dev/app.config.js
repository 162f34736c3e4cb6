const { existsSync } = require('node:fs');
const { resolve } = require('node:path');

const { name, slug, scheme, version, platforms, userInterfaceStyle } = require('../app.json').expo;

// Expo reads .env from the project root, which is this directory and not the repository's.
const envFilePath = resolve(__dirname, '../.env');
if (existsSync(envFilePath)) process.loadEnvFile(envFilePath);

module.exports = {
  name,
  slug,
  scheme,
  version,
  platforms,
  userInterfaceStyle,
  extra: { apiPort: process.env.PORT },
};
