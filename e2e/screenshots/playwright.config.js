const baseConfig = require('../../playwright.config');

const SIZES = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];

const projects = ['retail', 'lifts'].flatMap(brand =>
  SIZES.map(viewport => ({
    name: `${brand}-${viewport.width}`,
    use: { brand, viewport },
  })),
);

module.exports = {
  ...baseConfig,
  testDir: '.',
  testMatch: '*.screens.js',
  outputDir: '../../test-results',
  metadata: { stackOptions: { hasDemoData: true } },
  projects,
};
