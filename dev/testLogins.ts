export interface TestLogin {
  id: string;
  email: string;
  password: string;
  displayName: string;
  isMember: boolean;
  isStaff: boolean;
  isEmailVerified: boolean;
}

export const TEST_LOGIN_DEFAULTS = {
  password: 'rahle-test-1',
  isMember: false,
  isStaff: false,
  isEmailVerified: true,
};

export const testLogins = {
  user: {
    ...TEST_LOGIN_DEFAULTS,
    id: 'test-user',
    email: 'user@example.com',
    displayName: 'Ayşe Yılmaz',
  },
  secondUser: {
    ...TEST_LOGIN_DEFAULTS,
    id: 'test-second-user',
    email: 'second@example.com',
    displayName: 'İsmail Işık',
  },
  member: {
    ...TEST_LOGIN_DEFAULTS,
    id: 'test-member',
    email: 'member@example.com',
    displayName: 'Mehmet Kaya',
    isMember: true,
  },
  staff: {
    ...TEST_LOGIN_DEFAULTS,
    id: 'test-staff',
    email: 'staff@example.com',
    displayName: 'Zeynep Demir',
    isStaff: true,
  },
} satisfies Record<string, TestLogin>;

export type TestLoginName = keyof typeof testLogins;
