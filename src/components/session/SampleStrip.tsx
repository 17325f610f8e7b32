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
import { CHIP_GAP, ChipRow } from '../ChipRow';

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
  const [stripWidth, setStripWidth] = useState(0);
  const [chipWidths, setChipWidths] = useState<Record<string, number>>({});
  const selectedWidth = chipWidths[selectedId];
  const selectedIndex = tableSamples.findIndex(({ id }) => id === selectedId);
  // A chip widens when its sample is submitted, which moves all later chips.
  const selectedOffset = tableSamples
    .slice(0, selectedIndex)
    .reduce((offset, { id }) => offset + (chipWidths[id] ?? 0) + CHIP_GAP, 0);

  useEffect(() => {
    if (selectedWidth !== undefined) {
      // Scrolls as little as shows the selected chip and the start of the next one.
      const overflow = Math.min(0, selectedWidth + size.touchTarget - stripWidth);
      scrollRef.current?.scrollTo({ x: Math.max(0, selectedOffset + overflow) });
    }
  }, [selectedOffset, selectedWidth, stripWidth]);

  return (
    <View
      role="tablist"
      onLayout={({ nativeEvent }) => setStripWidth(nativeEvent.layout.width)}
      style={styles.strip}
    >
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
                setChipWidths(widths => ({ ...widths, [id]: layout.width }))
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
