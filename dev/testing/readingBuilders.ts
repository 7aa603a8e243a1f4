import type { CurrentUser } from '../../src/features/account/userProfile';
import { summarizeSections, type GroupReading } from '../../src/features/readings/groupReading';
import { createFreeSection, type Section } from '../../src/features/readings/section';

export function buildReading(overrides: Partial<GroupReading> = {}): GroupReading {
  return {
    id: 'reading',
    title: 'Haftalık hatim',
    intention: 'Hastalarımızın şifasına.',
    createdBy: 'creator',
    dueDate: null,
    status: 'open',
    createdAt: 0,
    endedAt: null,
    ...summarizeSections([], 'creator'),
    ...overrides,
  };
}

/** By default, a section that another user has taken. */
export function buildSection(sectionNumber: number, overrides: Partial<Section> = {}): Section {
  return {
    ...createFreeSection(sectionNumber),
    state: 'taken',
    takenBy: 'other-user',
    initials: 'HC',
    takenAt: 0,
    ...overrides,
  };
}

export function buildCurrentUser(overrides: Partial<CurrentUser> = {}): CurrentUser {
  return {
    id: 'user',
    email: 'user@example.com',
    displayName: 'Ayşe Yılmaz',
    initials: 'AY',
    phone: null,
    cityId: null,
    isMember: false,
    isStaff: false,
    isEmailVerified: true,
    status: 'active',
    deletionRequestedAt: null,
    createdAt: 0,
    ...overrides,
  };
}
