export const tabs = {
  cuppings: 'Cuppings',
  beans: 'Beans',
  team: 'Team',
  settings: 'Settings',
};
