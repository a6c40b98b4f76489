export { account } from './account';
export { chat } from './chat';
export { common } from './common';
export { more } from './more';
export { myDogs } from './my-dogs';
export { photos } from './photos';
export { safety } from './safety';
export { signIn } from './sign-in';
