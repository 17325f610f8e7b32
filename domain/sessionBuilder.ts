import isEqual from 'fast-deep-equal';
import { v4 as createUuid } from 'uuid';

import type { Bean, OwnedDocument, Pack, Sample, Session } from './documents';
import type { SessionFields } from './formSchemas';
import { FORM_DEFINITIONS, getCupCount, STANDARD_ATTRIBUTES } from './scoring';

export interface SampleSource {
  bean: Bean;
  pack: Pack;
}

interface SessionWithSamples {
  session: Session;
  samples: Sample[];
}

const THREE_DIGIT_CODES = Array.from({ length: 900 }, (_, index) => String(100 + index));

function shuffleItems<Item>(items: readonly Item[]): Item[] {
  return items
    .map(item => ({ item, sortKey: Math.random() }))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ item }) => item);
}

/** Keeps the order and codes of a blind `previous` with the same packs: its cups may be labelled. */
function randomizeBlindTable(sources: readonly SampleSource[], previous?: SessionWithSamples) {
  const previousPackIds = previous?.samples.map(sample => sample.packId) ?? [];
  const packIds = sources.map(({ pack }) => pack.id);
  if (previous?.session.blind && isEqual([...previousPackIds].sort(), packIds.sort())) {
    return {
      orderedSources: previousPackIds.flatMap(
        id => sources.find(({ pack }) => pack.id === id) ?? [],
      ),
      sampleCodes: previous.session.sampleCodes,
    };
  }
  return {
    orderedSources: shuffleItems(sources),
    sampleCodes: shuffleItems(THREE_DIGIT_CODES).slice(0, sources.length),
  };
}

/**
 * Builds a draft with one sample per element of `sources`. Sample ids are new on every call, so an
 * id seen in an earlier version of the draft says nothing about a blind sample.
 */
export function buildDraftSession(
  ownership: OwnedDocument,
  fields: Omit<SessionFields, 'packIds'>,
  sources: readonly SampleSource[],
  previous?: SessionWithSamples,
): SessionWithSamples {
  const { form, blind, shared } = fields;
  const { createdBy } = ownership;
  const participantIds = shared ? [...new Set([createdBy, ...fields.participantIds])] : [createdBy];

  const { orderedSources, sampleCodes } = blind
    ? randomizeBlindTable(sources, previous)
    : { orderedSources: sources, sampleCodes: [] };

  const samples = orderedSources.map(({ bean, pack }, position): Sample => ({
    id: createUuid(),
    companyId: ownership.companyId,
    createdBy,
    sessionId: ownership.id,
    sessionDate: fields.date,
    position,
    packId: pack.id,
    packCode: pack.packCode,
    roastDate: pack.roastDate,
    beanId: bean.id,
    beanName: bean.name,
    originCountry: bean.originCountry,
    region: bean.region,
    process: bean.process,
    concealed: blind,
    viewerIds: blind ? [createdBy] : participantIds,
  }));

  const session: Session = {
    ...ownership,
    title: fields.title,
    date: fields.date,
    status: 'draft',
    form,
    attributes:
      form === 'standard'
        ? STANDARD_ATTRIBUTES.filter(attribute => fields.attributes.includes(attribute))
        : [...FORM_DEFINITIONS[form].attributes],
    cupsPerSample: getCupCount(fields),
    ratioGPer100ml: fields.ratioGPer100ml,
    waterTempC: fields.waterTempC,
    grindProfile: fields.grindProfile,
    shared,
    participantIds,
    sampleIds: samples.map(sample => sample.id),
    beanCount: blind ? samples.length : new Set(samples.map(sample => sample.beanId)).size,
    blind,
    concealed: blind,
    sampleCodes,
    meanTotals: {},
  };
  return { session, samples };
}
