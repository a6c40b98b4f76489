const path = require('node:path');

/** Packages that ship modules or JSX, which jest has to transform. */
const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@gluestack-',
  '@legendapp',
  '@gorhom',
  '@shopify/flash-list',
  '@rnmapbox',
  'supercluster',
  'kdbush',
];

/** The app's own source, without its tests and libraries. */
const APP_SOURCE = '/apps/mobile/(?!node_modules/|testing/)(?!.*\\.test\\.).*\\.tsx?$';

/** The preset's Babel transform with the React Compiler on, as it is in a build. */
function withReactCompiler(platform) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  const [babelJest, options] = transform['\\.[jt]sx?$'];
  return [babelJest, { ...options, caller: { ...options.caller, supportsReactCompiler: true } }];
}

/** The jest settings that run the app's code as an iOS or Android phone would. */
module.exports = function jestProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-reanimated/jest/resolver',
    moduleNameMapper: { '^@/(.*)$': path.join(__dirname, '../$1') },
    transform: { [APP_SOURCE]: withReactCompiler(platform) },
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
    setupFiles: [path.join(__dirname, 'native-mocks.js')],
  };
};
