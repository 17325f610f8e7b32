import * as z from 'zod/mini';

import type { CalendarDate } from './calendarDate';
import { INVITE_ROLES, PROCESSES, ROAST_PROFILES } from './documents';
import {
  calendarDateSchema,
  companyNameSchema,
  createDecimalSchema,
  createIntegerSchema,
  createTextSchema,
  displayNameSchema,
  emailSchema,
  inviteCodeSchema,
  packCodeSchema,
  REQUIRED_MESSAGE,
} from './fieldSchemas';
import { LIMITS, MAX_PARTICIPANT_COUNT, MAX_SAMPLE_COUNT } from './limits';
import { REQUIRED_ATTRIBUTES, SCORE_FORMS, STANDARD_ATTRIBUTES } from './scoring';
import { encodeIssue } from './validationIssue';

export const createCompanySchema = z.object({
  name: companyNameSchema,
  displayName: displayNameSchema,
});

export const joinCompanySchema = z.object({
  code: inviteCodeSchema,
  displayName: displayNameSchema,
});

export const inviteSchema = z.object({
  email: emailSchema,
  role: z.enum(INVITE_ROLES, REQUIRED_MESSAGE),
});

export const beanSchema = z.object({
  name: createTextSchema(LIMITS.beanName),
  originCountry: z.string(REQUIRED_MESSAGE).check(z.regex(/^[A-Z]{2}$/, REQUIRED_MESSAGE)),
  region: createTextSchema(LIMITS.shortText),
  lot: createTextSchema(LIMITS.shortText),
  process: z.enum(PROCESSES, REQUIRED_MESSAGE),
  roastProfile: z.enum(ROAST_PROFILES, REQUIRED_MESSAGE),
  grindProfile: createTextSchema(LIMITS.shortText),
  notes: createTextSchema(LIMITS.notes),
});

/** `getLatestRoastDate` is called on each validation, so a form can stay open past midnight. */
export function createPackSchema(getLatestRoastDate: () => CalendarDate) {
  return z
    .object({
      packCode: packCodeSchema,
      roastDate: calendarDateSchema.check(
        z.refine(date => date <= getLatestRoastDate(), encodeIssue({ code: 'futureDate' })),
      ),
      weightG: createIntegerSchema(LIMITS.weightG),
      remainingG: createIntegerSchema(LIMITS.remainingG),
    })
    .check(
      z.refine(pack => pack.remainingG <= pack.weightG, {
        path: ['remainingG'],
        error: encodeIssue({ code: 'exceedsWeight' }),
        // An invalid `weightG` or `remainingG` has an issue of its own and cannot be compared.
        when: ({ issues }) =>
          issues.every(({ path }) => path?.[0] === 'packCode' || path?.[0] === 'roastDate'),
      }),
    );
}

const cuppingSetupShape = {
  form: z.enum(SCORE_FORMS),
  attributes: z
    .array(z.enum(STANDARD_ATTRIBUTES))
    .check(
      z.refine(
        attributes => REQUIRED_ATTRIBUTES.every(attribute => attributes.includes(attribute)),
        encodeIssue({ code: 'missingRequiredAttributes' }),
      ),
    ),
  cupsPerSample: createIntegerSchema(LIMITS.cupsPerSample),
  ratioGPer100ml: createDecimalSchema(LIMITS.ratioGPer100ml),
  waterTempC: createIntegerSchema(LIMITS.waterTempC),
  grindProfile: createTextSchema(LIMITS.shortText),
};

export const defaultsSchema = z.object({ ...cuppingSetupShape, shareByDefault: z.boolean() });

export const sessionSchema = z.object({
  ...cuppingSetupShape,
  title: createTextSchema(LIMITS.title),
  date: calendarDateSchema,
  /** In table order; a pack may repeat. */
  packIds: z
    .array(z.string())
    .check(
      z.minLength(1, encodeIssue({ code: 'noSamples' })),
      z.maxLength(MAX_SAMPLE_COUNT, encodeIssue({ code: 'tooManySamples', max: MAX_SAMPLE_COUNT })),
    ),
  blind: z.boolean(),
  shared: z.boolean(),
  /** Includes the creator. */
  participantIds: z
    .array(z.string())
    .check(
      z.maxLength(
        MAX_PARTICIPANT_COUNT,
        encodeIssue({ code: 'tooManyParticipants', max: MAX_PARTICIPANT_COUNT }),
      ),
    ),
});

export type DefaultsFields = z.output<typeof defaultsSchema>;
export type SessionFields = z.output<typeof sessionSchema>;
