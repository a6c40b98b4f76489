/** Importing gluestack touches these parts of React Native, which the app itself never uses. */
const GLUESTACK_DEPRECATIONS =
  /^(InputAccessoryView is|ImageBackground is|SafeAreaView has been) deprecated/;

const { warn } = console;
console.warn = (message, ...details) => {
  if (!GLUESTACK_DEPRECATIONS.test(message)) warn(message, ...details);
};
