// Prints the size of the exported phone bundles, and fails if one contains development code.
const { readFileSync, statSync } = require('node:fs');
const path = require('node:path');

const DEVELOPMENT_SOURCE =
  /^\/(dev|test|e2e)\/|^\/(?!node_modules).*__tests__|\/(sql\.js|react-native-web)\//;

const readJson = (file) => JSON.parse(readFileSync(path.join('dist', file), 'utf8'));
const getMegabytes = (files) =>
  (files.reduce((total, file) => total + statSync(path.join('dist', file)).size, 0) / 1e6).toFixed(
    1,
  );

for (const platform of ['android', 'ios']) {
  const { bundle, assets } = readJson('metadata.json').fileMetadata[platform];
  const { sources } = readJson(`${bundle}.map`);
  if (!sources.includes('/app/App.tsx'))
    throw new Error(`${bundle}.map does not list /app/App.tsx`);

  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));
  if (developmentSources.length > 0)
    throw new Error(`${platform} bundle contains ${developmentSources.join(', ')}`);

  const assetFiles = [...new Set(assets.map((asset) => asset.path))];
  console.log(
    `${platform}: ${getMegabytes([bundle])} MB bytecode, ${getMegabytes(assetFiles)} MB assets, no development code`,
  );
}
