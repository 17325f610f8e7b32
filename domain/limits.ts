/** Input limits. firestore.rules repeats the ones that a client write can reach. */
export const LIMITS = {
  companyName: { min: 2, max: 60 },
  displayName: { min: 1, max: 60 },
  password: { min: 6, max: 4096 },
  beanName: { min: 1, max: 80 },
  title: { min: 1, max: 80 },
  shortText: { min: 0, max: 120 },
  notes: { min: 0, max: 2000 },
  packCode: { min: 1, max: 30 },
  customDescriptor: { min: 1, max: 30 },
  weightG: { min: 1, max: 100_000 },
  remainingG: { min: 0, max: 100_000 },
  cupsPerSample: { min: 1, max: 10 },
  ratioGPer100ml: { min: 1, max: 20 },
  waterTempC: { min: 80, max: 100 },
} as const;

export const MAX_EMAIL_LENGTH = 254;
export const MAX_SAMPLE_COUNT = 40;
export const MAX_PARTICIPANT_COUNT = 30;
/** Applies to `descriptors` and to `customDescriptors` separately. */
export const MAX_DESCRIPTOR_COUNT = 12;
