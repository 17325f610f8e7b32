import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Comparison } from '../../../domain/comparison';
import type { Session } from '../../../domain/documents';
import { useTableLayout } from '../../hooks/comparison/useTableLayout';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { ContentScrollView } from '../ContentScrollView';
import { SampleDetail } from './SampleDetail';
import { SampleSheet } from './SampleSheet';
import { TableBody } from './TableBody';
import { TableHeader } from './TableHeader';
import { TableLegend } from './TableLegend';

interface ScoresViewProps {
  session: Session;
  comparison: Comparison;
  /** Scrolls with the table, above it. */
  summary: ReactNode;
}

/** Under a longer table the details would be out of view, so they open in a sheet. */
const MAX_INLINE_ROW_COUNT = 4;
const TABLE_HEADER_INDEX = 1;

export function ScoresView({ session, comparison, summary }: ScoresViewProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { cuppers, rows } = comparison;
  const layout = useTableLayout(cuppers.length);
  const isInline = rows.length <= MAX_INLINE_ROW_COUNT;
  const [selectedIndex, setSelectedIndex] = useState(() => {
    const initialRow = rows.find(row => row.isHighlighted) ?? rows.find(row => row.mean !== null);
    return isInline ? (initialRow?.index ?? null) : null;
  });
  const selectedRow = rows.find(row => row.index === selectedIndex);
  const detail = selectedRow && (
    <SampleDetail session={session} comparison={comparison} row={selectedRow} />
  );

  return (
    <>
      <ContentScrollView stickyHeaderIndices={isInline ? undefined : [TABLE_HEADER_INDEX]}>
        <View style={styles.summary}>
          {summary}
          {layout.isScrollable && (
            <AppText variant="bodySmall" color="onSurfaceVariant">
              {t('comparison.scrollHint')}
            </AppText>
          )}
        </View>
        <View style={[styles.tableHeader, { marginHorizontal: -layout.negativeMargin }]}>
          <TableHeader cuppers={cuppers} layout={layout} />
        </View>
        <TableBody
          comparison={comparison}
          layout={layout}
          selectedIndex={selectedRow?.index}
          onSelect={setSelectedIndex}
        />
        <View style={styles.footer}>
          <TableLegend comparison={comparison} />
          {isInline && detail}
        </View>
      </ContentScrollView>
      {!isInline && selectedRow && (
        <SampleSheet
          index={selectedRow.index}
          sampleCount={rows.length}
          onSelect={setSelectedIndex}
        >
          {detail}
        </SampleSheet>
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  summary: { gap: spacing.md, paddingBottom: spacing.md },
  // Hides the rows that scroll behind the header's rounded corners.
  tableHeader: { backgroundColor: colors.background },
  footer: { gap: spacing.md, paddingTop: spacing.md },
}));
