import type { UserProfile } from '../account/userProfile';
import { isPastDate } from './dueDate';
import type { GroupReading } from './groupReading';
import type { Section } from './section';

type Actor = Pick<UserProfile, 'id' | 'isMember' | 'isStaff'>;

export type SectionAction = 'take' | 'assign' | 'finish' | 'undoFinish' | 'release';

/** The creator organises a reading while a member; staff do once the creator is deleted. */
export function isOrganiser({ createdBy }: GroupReading, user: Actor): boolean {
  return createdBy === null ? user.isStaff : createdBy === user.id && user.isMember;
}

export function canEditReading(reading: GroupReading, user: Actor): boolean {
  return reading.status === 'open' && isOrganiser(reading, user);
}

export function canCloseReading(reading: GroupReading, user: Actor): boolean {
  return reading.status === 'open' && (user.isStaff || isOrganiser(reading, user));
}

export function canRepeatReading(reading: GroupReading, user: Actor): boolean {
  return reading.status !== 'open' && reading.createdBy === user.id && user.isMember;
}

/** Whether the organiser may release the unfinished sections that other users have taken. */
export function canReleaseOthers({ dueDate }: GroupReading, today: string): boolean {
  return dueDate === null || isPastDate(dueDate, today);
}

/** What `user` may do with a section, the main action first. The limit of three applies apart. */
export function getSectionActions(
  reading: GroupReading,
  section: Section,
  user: Actor,
  today: string,
): SectionAction[] {
  if (reading.status !== 'open') {
    return [];
  }
  const isOrganising = isOrganiser(reading, user);
  if (section.state === 'free') {
    return isOrganising ? ['take', 'assign'] : ['take'];
  }
  if (section.takenBy === user.id || (section.isAssigned && isOrganising)) {
    return section.state === 'taken' ? ['finish', 'release'] : ['undoFinish'];
  }
  const isReleasable = section.state === 'taken' && canReleaseOthers(reading, today);
  return isOrganising && isReleasable ? ['release'] : [];
}
