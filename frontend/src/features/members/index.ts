export { LeaveClubButton } from './LeaveClubButton';
export { MembersSection } from './MembersSection';
export { membersScreens } from './screens';
