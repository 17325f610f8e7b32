export const comparison = { formerMember: 'Former member' };
