const { version } = require('./package.json');

// Only the web export lives under a path; on a phone it would prefix every route.
module.exports = ({ config }) => ({
  ...config,
  version,
  experiments: { baseUrl: isWebExport() ? '/app' : '' },
});

function isWebExport() {
  return process.argv.includes('export') && process.argv.includes('web');
}
