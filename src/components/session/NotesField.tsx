import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { LIMITS } from '../../../domain/limits';
import { useFormatters } from '../../context/LanguageContext';
import { countExcessCharacters, type ScoreEditor } from '../../data/scoreEditor';
import { TextField } from '../form/TextField';

export function NotesField({ editor, disabled }: { editor: ScoreEditor; disabled: boolean }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const notes = useStore(editor.state, fields => fields.notes);
  const excessCount = countExcessCharacters(notes);
  if (disabled && notes === '') {
    return null;
  }
  return (
    <TextField
      multiline
      label={t('session.notes')}
      value={notes}
      disabled={disabled}
      error={
        excessCount > 0
          ? t('session.notesTooLong', {
              max: formatNumber(LIMITS.notes.max),
              excess: formatNumber(excessCount),
            })
          : undefined
      }
      onChangeText={text => editor.typeNotes(text)}
      onBlur={() => editor.saveInput()}
    />
  );
}
