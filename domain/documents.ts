import type { CalendarDate } from './calendarDate';
import type { Attribute, DefectType, ScoreForm, Sheet, StandardAttribute } from './scoring';

export const ROLES = ['owner', 'chief', 'barista'] as const;
export type Role = (typeof ROLES)[number];

export const INVITE_ROLES = ['chief', 'barista'] as const;
export type InviteRole = (typeof INVITE_ROLES)[number];

export const PROCESSES = ['washed', 'natural', 'honey', 'anaerobic', 'other'] as const;
export type Process = (typeof PROCESSES)[number];

export const ROAST_PROFILES = ['light', 'medium-light', 'medium', 'medium-dark', 'dark'] as const;
type RoastProfile = (typeof ROAST_PROFILES)[number];

export type SessionStatus = 'draft' | 'open' | 'revealed' | 'closed';
type InviteStatus = 'pending' | 'accepted' | 'revoked' | 'expired';

/** Milliseconds since the Unix epoch, as an integer. */
export type Timestamp = number;

// Every document stores its own `id` and all of its fields; optional text is ''.

export interface Company {
  id: string;
  name: string;
  createdBy: string;
  createdAt: Timestamp;
}

/** `id` is the `userId`. */
export interface Member {
  id: string;
  companyId: string;
  userId: string;
  email: string;
  displayName: string;
  role: Role;
  joinedAt: Timestamp;
}

export interface Invite {
  id: string;
  companyId: string;
  email: string;
  role: InviteRole;
  status: InviteStatus;
  createdBy: string;
  createdAt: Timestamp;
  lastSentAt: Timestamp;
  expiresAt: Timestamp;
}

/** `id` is the code. It is apart from the invite because only owners may read it. */
interface InviteCode {
  id: string;
  companyId: string;
  inviteId: string;
}

/** A document that only `createdBy` writes directly. `updatedAt` never decreases. */
export interface OwnedDocument {
  id: string;
  companyId: string;
  createdBy: string;
  createdAt: Timestamp;
  updatedAt: Timestamp;
}

export interface BeanFields {
  name: string;
  /** ISO 3166-1 alpha-2. */
  originCountry: string;
  region: string;
  lot: string;
  process: Process;
  roastProfile: RoastProfile;
  grindProfile: string;
  notes: string;
}

export interface Bean extends OwnedDocument, BeanFields {
  archived: boolean;
}

export interface PackFields {
  packCode: string;
  roastDate: CalendarDate;
  weightG: number;
  remainingG: number;
}

export interface Pack extends OwnedDocument, PackFields {
  beanId: string;
}

/** Reserves a pack code within a bean. `id` comes from `getPackCodeId`. */
export interface PackCodeReservation {
  id: string;
  companyId: string;
  beanId: string;
  packId: string;
  createdBy: string;
}

/** What a user's defaults and the New cupping form have in common. */
export interface CuppingSetup {
  form: ScoreForm;
  /** Applies to the standard form only. */
  attributes: StandardAttribute[];
  cupsPerSample: number;
  ratioGPer100ml: number;
  waterTempC: number;
  grindProfile: string;
}

/** `id` is the `userId`. */
export interface Defaults extends CuppingSetup {
  id: string;
  userId: string;
  shareByDefault: boolean;
  updatedAt: Timestamp;
}

export interface Session extends OwnedDocument, Omit<CuppingSetup, 'attributes'> {
  title: string;
  date: CalendarDate;
  status: SessionStatus;
  /** The attributes that each score holds, on any form. */
  attributes: Attribute[];
  shared: boolean;
  /** Includes the creator. */
  participantIds: string[];
  /** In table order. */
  sampleIds: string[];
  /** Distinct beans; the sample count when `blind`, so that it does not expose a repeated pack. */
  beanCount: number;
  blind: boolean;
  /** True from the creation of a blind session until its first Reveal. */
  concealed: boolean;
  /** The three-digit code of each of `sampleIds` when `blind`, otherwise empty. */
  sampleCodes: string[];
  /** Mean submitted total by user id. The server fills it on Reveal and empties it on Reopen. */
  meanTotals: Record<string, number>;
}

/** Links a position on the table to a pack, and copies what is displayed about it. */
export interface Sample {
  id: string;
  companyId: string;
  createdBy: string;
  sessionId: string;
  sessionDate: CalendarDate;
  /** Zero-based index in the session's `sampleIds`. */
  position: number;
  packId: string;
  packCode: string;
  roastDate: CalendarDate;
  beanId: string;
  beanName: string;
  originCountry: string;
  region: string;
  process: Process;
  /** Equals the session's `concealed`. */
  concealed: boolean;
  /** The creator alone while `concealed`, otherwise the session's `participantIds`. */
  viewerIds: string[];
}

/** A cupper's progress, readable by the whole session. `id` comes from `getParticipantId`. */
export interface Participant {
  id: string;
  companyId: string;
  sessionId: string;
  userId: string;
  displayName: string;
  submittedCount: number;
  updatedAt: Timestamp;
}

export interface ScoreFields extends Sheet {
  /** Non-empty exactly when a cup is marked `defective`. */
  defectTypes: DefectType[];
  /** Ids from the app's descriptor list. */
  descriptors: string[];
  /** The cupper's own words. */
  customDescriptors: string[];
  notes: string;
  submitted: boolean;
}

/** `id` comes from `getScoreId`. */
export interface Score extends ScoreFields {
  id: string;
  companyId: string;
  sessionId: string;
  sampleId: string;
  userId: string;
  total: number;
  updatedAt: Timestamp;
}

export interface DocumentsByCollection {
  companies: Company;
  members: Member;
  invites: Invite;
  inviteCodes: InviteCode;
  beans: Bean;
  packs: Pack;
  packCodes: PackCodeReservation;
  defaults: Defaults;
  sessions: Session;
  samples: Sample;
  participants: Participant;
  scores: Score;
}

export type CollectionName = keyof DocumentsByCollection;
export type AnyDocument = DocumentsByCollection[CollectionName];
