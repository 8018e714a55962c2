export { LeaveClubButton } from './LeaveClubButton';
export { MembersSection } from './MembersSection';
export { membersScreens } from './screens';
export { SuccessorSheet, useSuccession } from './SuccessorSheet';
