/** Warnings about a library's own code, which nothing in the app can put right. */
const KNOWN_WARNINGS = [
  // From importing gluestack.
  /^(InputAccessoryView is|ImageBackground is|SafeAreaView has been) deprecated/,
  // From react-native-zoom-toolkit.
  /^\[Reanimated\] Dependencies should only be used on the web/,
];

const { warn } = console;
console.warn = (message, ...details) => {
  if (!KNOWN_WARNINGS.some((known) => known.test(message))) warn(message, ...details);
};
