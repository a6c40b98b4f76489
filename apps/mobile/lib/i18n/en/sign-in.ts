export const signIn = {
  tagline: 'Meet the dogs next door, and find every place that welcomes yours.',
  continue: 'Continue with {{provider}}',
  failed: 'We couldn’t sign you in.',
  legal: 'By continuing you accept the <terms>Terms</terms> and <privacy>Privacy Policy</privacy>.',
} as const;
