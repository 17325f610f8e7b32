import { auth } from './auth';
import { beans } from './beans';
import { common } from './common';
import { comparison } from './comparison';
import { cuppings } from './cuppings';
import { descriptors } from './descriptors';
import { errors } from './errors';
import { exportsSection } from './exports';
import { insights } from './insights';
import { session } from './session';
import { settings } from './settings';
import { sync } from './sync';
import { tabs } from './tabs';
import { team } from './team';
import { tips } from './tips';
import { validation } from './validation';
import {
  roles,
  statuses,
  processes,
  roasts,
  attributes,
  forms,
  packAge,
  counts,
} from './vocabulary';

export const en = {
  common,
  tabs,
  errors,
  validation,
  tips,
  roles,
  statuses,
  processes,
  roasts,
  attributes,
  forms,
  packAge,
  counts,
  auth,
  settings,
  team,
  beans,
  cuppings,
  session,
  comparison,
  insights,
  exports: exportsSection,
  sync,
  descriptors,
};
