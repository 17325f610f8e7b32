export const cuppings = {
  list: { myTotal: 'my total' },
  memberPicker: { search: 'Search by name', noResults: 'Nobody found' },
};
