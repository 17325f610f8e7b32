export const insights = {
  panelAligned: 'The cuppers agree closely',
  panelRange: 'Every cupper is within {{points}} points of the others',
  method: 'Each bar is how far a cupper’s totals are from the other cuppers’ mean, on average.',
  otherCuppers: 'Other cuppers’ mean',
  difference: {
    above: 'Scores {{points}} points above the others.',
    below: 'Scores {{points}} points below the others.',
    aligned: 'Scores in line with the others.',
  },
  noSharedSamples: 'No sample in common with another cupper.',
  largestDifference: 'Differs most on {{attribute}} ({{difference}}).',
  repeatSpread: 'Totals for the same pack were {{points}} points apart.',
  identicalRepeats: 'Totals for the same pack were identical.',
  fewSamples: {
    title: 'Too few samples to show a pattern',
    message: 'It takes at least {{minimum}} that another cupper also scored.',
  },
  openHint: 'Opens calibration',
  noData: 'Not enough scores yet',
  noSessionData: 'Calibration appears once two cuppers have submitted the same sample.',
  noMemberData:
    'Calibration appears after a shared cupping is revealed, with a sample that another cupper also scored.',
  period: 'up to {{limit}} latest revealed cuppings',
  tiles: {
    difference: 'Difference',
    samples_one: 'Sample',
    samples_other: 'Samples',
    repeatSpread: 'Repeat spread',
  },
  private: {
    title: 'Calibration is private',
    message: 'Only this member, chiefs and owners can see it.',
  },
  memberLeft: {
    title: 'No longer on the team',
    message: 'This person has left the company or was removed.',
  },
};
