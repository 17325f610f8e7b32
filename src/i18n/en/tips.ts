export const tips = {
  label: 'Tip',
  dismiss: 'Dismiss tip',
  beans:
    'Add a bean once, then a pack for each roast. Packs are what you put on the cupping table.',
  newCupping: 'Everything is filled in from your defaults. Check the packs and tap Create.',
  session:
    'Drag a slider, or tap − and + for one step. Every change is saved; submit a sample to make it count.',
  team: 'Chiefs run cuppings and reveal the scores. Baristas score what is shared with them.',
};
