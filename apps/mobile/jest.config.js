const jestProject = require('./testing/jest-project');

module.exports = { ...jestProject('ios'), testTimeout: 60_000 };
