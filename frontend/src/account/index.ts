export { AccountProvider, useAccount } from './AccountProvider';
export { TimeZoneField } from './fields';
export * from './hooks';
export { useSignOut } from './sign-out';
export { endSignIn, restoreCredentials, setCredentials, useCredentials, type Credentials } from './sign-in-state';
export { AthletePicker, HeaderExtrasContext, TabScreen } from './TabScreen';
