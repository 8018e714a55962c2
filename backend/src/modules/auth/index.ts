export { authModule } from './routes';
export { signInAs } from './service';
export { issueToken, revokeTokens } from './tokens';
