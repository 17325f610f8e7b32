import type { Sample, Session } from './documents';

export interface TableSample {
  id: string;
  /** Zero-based. */
  index: number;
  /** The three-digit code, in a blind session. */
  code: string | null;
  /** Null while the session is concealed, or until the sample is loaded. */
  sample: Sample | null;
}

/** One element for each of the session's samples, in table order. */
export function getTableSamples(session: Session, samples: readonly Sample[]): TableSample[] {
  const samplesById = new Map(samples.map(sample => [sample.id, sample]));
  return session.sampleIds.map((id, index) => ({
    id,
    index,
    code: session.sampleCodes[index] ?? null,
    sample: session.concealed ? null : (samplesById.get(id) ?? null),
  }));
}
