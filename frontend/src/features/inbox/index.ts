export { inboxScreens } from './screens';
export { InboxButton } from './InboxButton';
