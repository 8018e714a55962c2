export { useSignInLink } from './link';
export { SignIn } from './SignIn';
