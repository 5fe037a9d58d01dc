export const ROLE_WORDS = {
  member: {
    name: 'Household member',
    group: 'Household',
    feature: 'household',
    rights:
      'Members view and edit assets, logs and receipts. They have no billing or invitations, and cannot delete a property.',
  },
  employee: {
    name: 'Employee',
    group: 'Team',
    feature: 'team',
    rights:
      'Employees see their assigned properties and add assets, logs and receipts. They see only their own receipts, have no ledger, and cannot delete assets.',
  },
} as const;
