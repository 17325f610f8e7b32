import isEqual from 'fast-deep-equal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { toggleCupMark, toggleDefectType } from '../../../domain/cupMarks';
import {
  DEFECT_TYPES,
  FORM_DEFINITIONS,
  type CupMark,
  type DefectType,
} from '../../../domain/scoring';
import { useServices } from '../../context/ServicesContext';
import type { ScoreEditor } from '../../data/scoreEditor';
import { useScoreFields } from '../../hooks/session/useScoreFields';
import { Card } from '../Card';
import { Chip } from '../Chip';
import { ChipRow } from '../ChipRow';
import { ListRow } from '../ListRow';
import { SectionHeader } from '../SectionHeader';
import { Sheet } from '../Sheet';
import { CupMarkRow } from './CupMarkRow';

export function CupMarksSection({ editor, disabled }: { editor: ScoreEditor; disabled: boolean }) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { form, cups, defectTypes } = useScoreFields(editor, ['form', 'cups', 'defectTypes']);
  // The first defective cup is saved only together with its type.
  const [pendingDefectCupIndex, setPendingDefectCupIndex] = useState<number | null>(null);

  function toggleMark(mark: CupMark, cupIndex: number): void {
    haptics.trigger('tick');
    if (mark === 'defective' && defectTypes.length === 0) {
      setPendingDefectCupIndex(cupIndex);
    } else {
      editor.saveChanges(saved => toggleCupMark(saved, mark, cupIndex));
    }
  }

  function markFirstDefect(type: DefectType): void {
    if (pendingDefectCupIndex !== null) {
      editor.saveChanges(saved =>
        toggleCupMark({ ...saved, defectTypes: [type] }, 'defective', pendingDefectCupIndex),
      );
    }
    setPendingDefectCupIndex(null);
  }

  return (
    <View>
      <SectionHeader
        variant="titleMedium"
        title={t('session.cups.title')}
        hint={disabled ? undefined : t('session.cups.hint')}
      />
      {FORM_DEFINITIONS[form].marks.map(mark => (
        <CupMarkRow
          key={mark}
          mark={mark}
          cups={cups}
          disabled={disabled}
          onToggle={cupIndex => toggleMark(mark, cupIndex)}
        />
      ))}
      {defectTypes.length > 0 && (
        <ChipRow>
          {DEFECT_TYPES.filter(type => !disabled || defectTypes.includes(type)).map(type => (
            <Chip
              key={type}
              label={t(`session.defectTypes.${type}`)}
              isSelected={defectTypes.includes(type)}
              isLocked={disabled || isEqual(defectTypes, [type])}
              onPress={() =>
                editor.saveChanges(saved => ({
                  defectTypes: toggleDefectType(saved.defectTypes, type),
                }))
              }
            />
          ))}
        </ChipRow>
      )}
      <Sheet
        isVisible={pendingDefectCupIndex !== null && !disabled}
        title={t('session.cups.defectQuestion')}
        onDismiss={() => setPendingDefectCupIndex(null)}
      >
        <Card variant="list">
          {DEFECT_TYPES.map(type => (
            <ListRow
              key={type}
              title={t(`session.defectTypes.${type}`)}
              subtitle={t(`session.defectHints.${type}`)}
              onPress={() => markFirstDefect(type)}
            />
          ))}
        </Card>
      </Sheet>
    </View>
  );
}
