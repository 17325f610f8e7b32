export const session = {
  sampleNumber: 'Sample {{number}}',
  marks: {
    nonUniform: 'Non-uniform',
    unclean: 'Unclean',
    notSweet: 'Not sweet',
    tainted: 'Tainted',
    faulty: 'Faulty',
    defective: 'Defective',
  },
  defectTypes: { moldy: 'Moldy', phenolic: 'Phenolic', potato: 'Potato' },
};
