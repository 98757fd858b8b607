export interface TestLogin {
  id: string;
  email: string;
  displayName: string;
  /** The role in the seeded team. */
  role: 'owner' | 'admin' | 'member';
}

// The ids are fixed so that each person keeps the same avatar colour.
export const TEST_LOGINS = {
  maya: {
    id: 'a0000000-0000-4000-8000-000000000003',
    email: 'maya@example.com',
    displayName: 'Maya Lindqvist',
    role: 'owner',
  },
  priya: {
    id: 'a0000000-0000-4000-8000-000000000004',
    email: 'priya@example.com',
    displayName: 'Priya Nair',
    role: 'admin',
  },
  tomas: {
    id: 'a0000000-0000-4000-8000-000000000001',
    email: 'tomas@example.com',
    displayName: 'Tomás Ortega',
    role: 'admin',
  },
  hana: {
    id: 'a0000000-0000-4000-8000-000000000002',
    email: 'hana@example.com',
    displayName: 'Hana Kim',
    role: 'member',
  },
} satisfies Record<string, TestLogin>;
