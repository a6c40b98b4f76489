const jestProject = require('./testing/jest-project');

module.exports = { projects: [jestProject('ios'), jestProject('android')], testTimeout: 60_000 };
