import type { ScoreFields } from './documents';
import { SCA_CUP_COUNT, type CupMark, type CupMarks, type DefectType } from './scoring';

type MarkFields = Pick<ScoreFields, 'cups' | 'defectTypes'>;

export const CUP_INDEXES = Array.from({ length: SCA_CUP_COUNT }, (_, index) => index);

/** A cup has at most one mark of each pair. */
const EXCLUSIVE_MARKS: Partial<Record<CupMark, CupMark>> = { tainted: 'faulty', faulty: 'tainted' };

function setCup(cupIndexes: number[] = [], cupIndex: number, isMarked: boolean): number[] {
  return CUP_INDEXES.filter(index => (index === cupIndex ? isMarked : cupIndexes.includes(index)));
}

/** The cups whose `mark` cannot be removed, because a defect implies it. */
export function getImpliedCups(cups: CupMarks, mark: CupMark): number[] {
  const defective = cups.defective ?? [];
  return mark === 'nonUniform' && defective.length < SCA_CUP_COUNT ? defective : [];
}

function toggleDefectiveCup({ cups, defectTypes }: MarkFields, cupIndex: number): MarkFields {
  const defective = setCup(cups.defective, cupIndex, !cups.defective?.includes(cupIndex));
  const otherNonUniform = setCup(cups.nonUniform, cupIndex, false);
  const nonUniform =
    defective.length === SCA_CUP_COUNT
      ? []
      : CUP_INDEXES.filter(index => defective.includes(index) || otherNonUniform.includes(index));
  return { cups: { defective, nonUniform }, defectTypes: defective.length > 0 ? defectTypes : [] };
}

/** To mark the first `defective` cup, `fields.defectTypes` must already hold its type. */
export function toggleCupMark(fields: MarkFields, mark: CupMark, cupIndex: number): MarkFields {
  if (mark === 'defective') {
    return toggleDefectiveCup(fields, cupIndex);
  }
  const { cups, defectTypes } = fields;
  const isMarked = !cups[mark]?.includes(cupIndex) || getImpliedCups(cups, mark).includes(cupIndex);
  const exclusiveMark = EXCLUSIVE_MARKS[mark];
  return {
    defectTypes,
    cups: {
      ...cups,
      [mark]: setCup(cups[mark], cupIndex, isMarked),
      ...(exclusiveMark && { [exclusiveMark]: setCup(cups[exclusiveMark], cupIndex, false) }),
    },
  };
}

/** Keeps the last type, because a defective cup requires one. */
export function toggleDefectType(defectTypes: DefectType[], type: DefectType): DefectType[] {
  if (!defectTypes.includes(type)) {
    return [...defectTypes, type];
  }
  return defectTypes.length > 1 ? defectTypes.filter(other => other !== type) : defectTypes;
}
