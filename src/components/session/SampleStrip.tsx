import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ScrollView } from 'react-native';

import type { TableSample } from '../../../domain/tableSamples';
import type { OwnScoreSummary } from '../../data/ownScores';
import { getSampleName } from '../../i18n/labels';
import { size, spacing } from '../../theme/tokens';
import { Chip } from '../Chip';
import { ChipRow } from '../ChipRow';

interface SampleStripProps {
  tableSamples: TableSample[];
  selectedId: string;
  scores: OwnScoreSummary;
  onSelect(sampleId: string): void;
}

const MAX_LABEL_LENGTH = 20;
const STATE_ICONS = { refused: CircleAlert, submitted: Check };

function truncateLabel(label: string): string {
  const characters = Array.from(label);
  return characters.length > MAX_LABEL_LENGTH
    ? `${characters
        .slice(0, MAX_LABEL_LENGTH - 1)
        .join('')
        .trimEnd()}…`
    : label;
}

export function SampleStrip({ tableSamples, selectedId, scores, onSelect }: SampleStripProps) {
  const { t } = useTranslation();
  const scrollRef = useRef<ScrollView>(null);
  const [chipOffsets, setChipOffsets] = useState<Record<string, number>>({});
  const selectedOffset = chipOffsets[selectedId] ?? 0;

  useEffect(() => {
    // Part of the previous chip stays in view.
    scrollRef.current?.scrollTo({
      x: Math.max(0, selectedOffset - spacing.screen - size.touchTarget),
    });
  }, [selectedOffset]);

  return (
    <View role="tablist" style={styles.strip}>
      <ChipRow isScrollable ref={scrollRef}>
        {tableSamples.map(tableSample => {
          const { id, index, code, sample } = tableSample;
          const name = getSampleName(t, tableSample);
          const label = sample ? `${code ?? index + 1} ${name}` : name;
          const state =
            id in scores.refusals ? 'refused' : scores.submittedIds.includes(id) && 'submitted';
          return (
            <View
              key={id}
              onLayout={({ nativeEvent: { layout } }) =>
                setChipOffsets(offsets => ({ ...offsets, [id]: layout.x }))
              }
            >
              <Chip
                role="tab"
                label={truncateLabel(label)}
                aria-label={state ? t(`session.sampleStates.${state}`, { label }) : label}
                icon={state ? STATE_ICONS[state] : null}
                isSelected={id === selectedId}
                onPress={() => onSelect(id)}
              />
            </View>
          );
        })}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  // Clips the row's overflow on the left, where the timer is, and keeps it on the right.
  strip: {
    flex: 1,
    overflow: 'hidden',
    marginRight: -spacing.screen,
    paddingRight: spacing.screen,
  },
});
