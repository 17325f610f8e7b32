import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';

const MAX_PREVIEW_LENGTH = 200;
const PREVIEW_LINE_COUNT = 4;

export function BeanNotes({ notes }: { notes: string }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const isLong = notes.length > MAX_PREVIEW_LENGTH;
  return (
    <Card>
      <AppText variant="labelMedium" color="onSurfaceVariant" isOverline>
        {t('beans.form.notes')}
      </AppText>
      <AppText selectable numberOfLines={isLong && !isExpanded ? PREVIEW_LINE_COUNT : undefined}>
        {notes}
      </AppText>
      {isLong && (
        <Button
          variant="text"
          label={t(isExpanded ? 'beans.detail.showLess' : 'beans.detail.showMore')}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  toggle: { alignSelf: 'flex-start', margin: -spacing.md },
});
