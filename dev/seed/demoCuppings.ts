import type { Role, SessionStatus } from '../../domain/documents';
import type { ScoreForm } from '../../domain/scoring';
import type { DemoBeanKey } from './demoInventory';

export interface DemoCupping {
  title: string;
  ageDays: number;
  status: SessionStatus;
  form: ScoreForm;
  blind?: boolean;
  beanKeys: DemoBeanKey[];
  /** The first is the creator. */
  cuppers: Role[];
  /** How many samples each of `cuppers` has submitted. Defaults to all of them. */
  submittedCounts?: number[];
}

const WHOLE_TEAM: Role[] = ['chief', 'owner', 'barista'];

export const DEMO_CUPPINGS: DemoCupping[] = [
  {
    title: 'Espresso components',
    ageDays: 21,
    status: 'closed',
    form: 'standard',
    beanKeys: ['cerrado', 'huila', 'huehuetenango', 'gayo'],
    cuppers: WHOLE_TEAM,
  },
  {
    title: 'Filter menu review',
    ageDays: 11,
    status: 'closed',
    form: 'sca2004',
    beanKeys: ['guji', 'nyeri', 'huila'],
    cuppers: WHOLE_TEAM,
  },
  {
    title: 'Guji rest check',
    ageDays: 8,
    status: 'closed',
    form: 'standard',
    beanKeys: ['guji'],
    cuppers: ['owner'],
  },
  {
    title: 'Guji at home',
    ageDays: 6,
    status: 'revealed',
    form: 'standard',
    beanKeys: ['guji'],
    cuppers: ['barista'],
  },
  {
    title: 'New arrivals',
    ageDays: 3,
    status: 'revealed',
    form: 'cva',
    beanKeys: ['boquete', 'huye', 'tarrazu', 'guji'],
    cuppers: WHOLE_TEAM,
  },
  {
    title: 'Blind purchase table',
    ageDays: 1,
    status: 'open',
    form: 'sca2004',
    blind: true,
    beanKeys: ['boquete', 'huye', 'nyeri'],
    cuppers: WHOLE_TEAM,
    submittedCounts: [2, 1, 0],
  },
  {
    title: 'Roast profile trial',
    ageDays: 1,
    status: 'draft',
    form: 'standard',
    beanKeys: ['huila', 'tarrazu'],
    cuppers: ['owner'],
    submittedCounts: [0],
  },
  {
    title: 'Production table',
    ageDays: 0,
    status: 'open',
    form: 'standard',
    beanKeys: ['guji', 'nyeri', 'huila', 'cerrado'],
    cuppers: WHOLE_TEAM,
    submittedCounts: [4, 2, 1],
  },
];
