import type { AnyDocument } from '../../../domain/documents';
import type { Filter, QuerySpec } from './querySpec';

function readField(document: AnyDocument, field: string): unknown {
  return document[field as keyof AnyDocument];
}

function matchesFilter(document: AnyDocument, [field, operator, operand]: Filter): boolean {
  const value = readField(document, field);
  switch (operator) {
    case '==':
      return value === operand;
    case '>':
      return typeof value === 'number' && value > operand;
    case 'in':
      return typeof value === 'string' && operand.includes(value);
    case 'array-contains':
      return Array.isArray(value) && value.includes(operand);
  }
}

/** Ignores `spec.limit`. */
export function matchesQuery(spec: QuerySpec, document: AnyDocument): boolean {
  if (spec.documentId !== undefined) {
    return document.id === spec.documentId;
  }
  return spec.filters?.every(filter => matchesFilter(document, filter)) ?? true;
}

/** Orders as Firestore does: by `spec.orderBy`, then by id in the same direction. */
export function compareDocuments(spec: QuerySpec, first: AnyDocument, second: AnyDocument): number {
  for (const field of spec.orderBy ?? []) {
    const firstValue = readField(first, field) as string | number;
    const secondValue = readField(second, field) as string | number;
    if (firstValue !== secondValue) {
      return firstValue > secondValue ? -1 : 1;
    }
  }
  const idOrder = first.id < second.id ? -1 : 1;
  return spec.orderBy ? -idOrder : idOrder;
}

export function runLocalQuery(
  spec: QuerySpec,
  documents: ReadonlyMap<string, AnyDocument>,
): AnyDocument[] {
  if (spec.documentId !== undefined) {
    const document = documents.get(spec.documentId);
    return document ? [document] : [];
  }
  return Array.from(documents.values())
    .filter(document => matchesQuery(spec, document))
    .sort((first, second) => compareDocuments(spec, first, second))
    .slice(0, spec.limit);
}
