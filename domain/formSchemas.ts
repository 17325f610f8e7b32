import * as v from 'valibot';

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

export const createCompanySchema = v.object({
  name: companyNameSchema,
  displayName: displayNameSchema,
});

export const joinCompanySchema = v.object({
  code: inviteCodeSchema,
  displayName: displayNameSchema,
});

export const inviteSchema = v.object({
  email: emailSchema,
  role: v.picklist(INVITE_ROLES, REQUIRED_MESSAGE),
});

export const beanSchema = v.object(
  {
    name: createTextSchema(LIMITS.beanName),
    originCountry: v.pipe(v.string(REQUIRED_MESSAGE), v.regex(/^[A-Z]{2}$/, REQUIRED_MESSAGE)),
    region: createTextSchema(LIMITS.shortText),
    lot: createTextSchema(LIMITS.shortText),
    process: v.picklist(PROCESSES, REQUIRED_MESSAGE),
    roastProfile: v.picklist(ROAST_PROFILES, REQUIRED_MESSAGE),
    grindProfile: createTextSchema(LIMITS.shortText),
    notes: createTextSchema(LIMITS.notes),
  },
  // A choice that has not been made is a missing key.
  REQUIRED_MESSAGE,
);

/** `getLatestRoastDate` is called on each validation, so a form can stay open past midnight. */
export function createPackSchema(getLatestRoastDate: () => CalendarDate) {
  const schema = v.pipe(
    v.object({
      packCode: packCodeSchema,
      roastDate: v.pipe(
        calendarDateSchema,
        v.check(date => date <= getLatestRoastDate(), encodeIssue({ code: 'futureDate' })),
      ),
      weightG: createIntegerSchema(LIMITS.weightG),
      remainingG: createIntegerSchema(LIMITS.remainingG),
    }),
    v.forward(
      v.partialCheck(
        [['weightG'], ['remainingG']],
        // A `weightG` below its minimum has an issue of its own.
        ({ weightG, remainingG }) => weightG < LIMITS.weightG.min || remainingG <= weightG,
        encodeIssue({ code: 'exceedsWeight' }),
      ),
      ['remainingG'],
    ),
  );
  // The weights are compared also while another field is invalid.
  return v.config(schema, { abortPipeEarly: false });
}

const cuppingSetupShape = {
  form: v.picklist(SCORE_FORMS),
  attributes: v.pipe(
    v.array(v.picklist(STANDARD_ATTRIBUTES)),
    v.check(
      attributes => REQUIRED_ATTRIBUTES.every(attribute => attributes.includes(attribute)),
      encodeIssue({ code: 'missingRequiredAttributes' }),
    ),
  ),
  cupsPerSample: createIntegerSchema(LIMITS.cupsPerSample),
  ratioGPer100ml: createDecimalSchema(LIMITS.ratioGPer100ml),
  waterTempC: createIntegerSchema(LIMITS.waterTempC),
  grindProfile: createTextSchema(LIMITS.shortText),
};

export const defaultsSchema = v.object({ ...cuppingSetupShape, shareByDefault: v.boolean() });

export const sessionSchema = v.object({
  ...cuppingSetupShape,
  title: createTextSchema(LIMITS.title),
  date: calendarDateSchema,
  /** In table order; a pack may repeat. */
  packIds: v.pipe(
    v.array(v.string()),
    v.minLength(1, encodeIssue({ code: 'noSamples' })),
    v.maxLength(MAX_SAMPLE_COUNT, encodeIssue({ code: 'tooManySamples', max: MAX_SAMPLE_COUNT })),
  ),
  blind: v.boolean(),
  shared: v.boolean(),
  /** Includes the creator. */
  participantIds: v.pipe(
    v.array(v.string()),
    v.maxLength(
      MAX_PARTICIPANT_COUNT,
      encodeIssue({ code: 'tooManyParticipants', max: MAX_PARTICIPANT_COUNT }),
    ),
  ),
});

export type DefaultsFields = v.InferOutput<typeof defaultsSchema>;
export type SessionFields = v.InferOutput<typeof sessionSchema>;
