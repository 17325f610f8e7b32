import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import {
  addRecentDescriptor,
  getDescriptorKey,
  hasDescriptor,
  listDescriptors,
  type Descriptor,
} from '../../../domain/descriptors';
import type { ScoreEditor } from '../../data/scoreEditor';
import { useDescriptorToggle } from '../../hooks/session/useDescriptorToggle';
import { useScoreFields } from '../../hooks/session/useScoreFields';
import { useStoredValue } from '../../hooks/session/useStoredValue';
import { parseDescriptor, searchDescriptors } from '../../i18n/descriptorSearch';
import { getDescriptorLabel } from '../../i18n/labels';
import { spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Chip } from '../Chip';
import { ChipRow } from '../ChipRow';
import { SearchField } from '../SearchField';

export function DescriptorPicker({ editor }: { editor: ScoreEditor }) {
  const { t } = useTranslation();
  const fields = useScoreFields(editor, ['descriptors', 'customDescriptors']);
  const toggleDescriptor = useDescriptorToggle(editor);
  const [query, setQuery] = useState('');
  const [recent, saveRecent] = useStoredValue<Descriptor[]>('recentDescriptors');
  // The section keeps its content while the picker is open, so that chips do not move after a tap.
  const [displayedRecent, setDisplayedRecent] = useState<Descriptor[] | null>(null);
  const typedDescriptor = parseDescriptor(query);

  function handleToggle(descriptor: Descriptor): void {
    if (toggleDescriptor(descriptor)) {
      setDisplayedRecent(displayedRecent ?? recent ?? []);
      saveRecent(addRecentDescriptor(recent ?? [], descriptor));
      setQuery('');
    }
  }

  const personalSections = [
    { title: t('descriptors.recent'), descriptors: displayedRecent ?? recent ?? [] },
    {
      title: t('descriptors.custom'),
      descriptors: listDescriptors({ ...fields, descriptors: [] }),
    },
  ];
  const sections = [
    ...(typedDescriptor ? [] : personalSections),
    ...searchDescriptors(query).map(({ group, descriptors }) => ({
      title: t(`descriptors.groups.${group}`),
      descriptors,
    })),
  ].filter(section => section.descriptors.length > 0);

  return (
    <>
      <SearchField
        value={query}
        onChangeText={setQuery}
        placeholder={t('descriptors.search')}
        style={styles.search}
      />
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        {sections.map(({ title, descriptors }) => (
          <View key={title}>
            <AppText role="heading" variant="labelLarge" color="onSurfaceVariant">
              {title}
            </AppText>
            <ChipRow>
              {descriptors.map(descriptor => (
                <Chip
                  key={getDescriptorKey(descriptor)}
                  label={getDescriptorLabel(t, descriptor)}
                  isSelected={hasDescriptor(fields, descriptor)}
                  onPress={() => handleToggle(descriptor)}
                />
              ))}
            </ChipRow>
          </View>
        ))}
        {sections.length === 0 && (
          <AppText color="onSurfaceVariant">{t('descriptors.noResults')}</AppText>
        )}
        {typedDescriptor?.kind === 'custom' && (
          <Button
            variant="tonal"
            icon={Plus}
            label={t('descriptors.addCustom', { text: typedDescriptor.text })}
            disabled={hasDescriptor(fields, typedDescriptor)}
            onPress={() => handleToggle(typedDescriptor)}
          />
        )}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.screen, marginBottom: spacing.sm },
  content: { gap: spacing.md, paddingHorizontal: spacing.screen, paddingVertical: spacing.sm },
});
