import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';

import { SCORE_FORMS, type ScoreForm } from '../../../domain/scoring';
import { Card } from '../Card';
import { ListRow } from '../ListRow';
import { Sheet } from '../Sheet';

interface ScoreFormSheetProps {
  isVisible: boolean;
  value: ScoreForm;
  onSelect(form: ScoreForm): void;
  onDismiss(): void;
}

export function ScoreFormSheet({ value, onSelect, ...sheetProps }: ScoreFormSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet {...sheetProps} title={t('cuppings.setup.scoreForm')}>
      <Card variant="list">
        {SCORE_FORMS.map(form => (
          <ListRow
            key={form}
            role="radio"
            aria-checked={form === value}
            icon={form === value ? CircleCheck : Circle}
            title={t(`forms.${form}`)}
            subtitle={t(`cuppings.setup.formDescriptions.${form}`)}
            onPress={() => onSelect(form)}
          />
        ))}
      </Card>
    </Sheet>
  );
}
