// Runs every test twice, through the iOS and the Android code. Each file in testing/fakes stands in for the package
// that it is named after ("@scope+name.js" for "@scope/name").
const fs = require('node:fs');
const path = require('node:path');
const UNUSED = require('./unused.config');

const fakes = Object.fromEntries(
  fs
    .readdirSync(path.join(__dirname, 'testing/fakes'))
    .map((file) => [`^${path.parse(file).name.replace('+', '/')}$`, `<rootDir>/testing/fakes/${file}`]),
);

const projectFor = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  moduleNameMapper: { ...fakes, [UNUSED.source]: 'metro-runtime/src/modules/empty-module' },
  setupFilesAfterEnv: ['<rootDir>/testing/setup.js'],
});

module.exports = { projects: ['ios', 'android'].map(projectFor), maxWorkers: 2, testTimeout: 60_000 };
