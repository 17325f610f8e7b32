export function getScoreId(sampleId: string, userId: string): string {
  return `${sampleId}_${userId}`;
}

export function getParticipantId(sessionId: string, userId: string): string {
  return `${sessionId}_${userId}`;
}

/** `packCode` is hex-encoded because it may contain `/`, which a document id may not. */
export function getPackCodeId(beanId: string, packCode: string): string {
  const bytes = Array.from(new TextEncoder().encode(packCode));
  const hex = bytes.map(byte => byte.toString(16).padStart(2, '0')).join('');
  return `${beanId}_${hex.toUpperCase()}`;
}
