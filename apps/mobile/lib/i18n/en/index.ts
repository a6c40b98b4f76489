export { chat } from './chat';
export { common } from './common';
export { more } from './more';
export { myDogs } from './my-dogs';
export { photos } from './photos';
export { signIn } from './sign-in';
