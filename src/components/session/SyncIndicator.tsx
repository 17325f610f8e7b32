import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';

import { countExcessCharacters, type ScoreEditor } from '../../data/scoreEditor';
import { useSessionSyncStatus } from '../../hooks/session/useSessionSyncStatus';
import { COMPACT_FONT_SCALE, size } from '../../theme/tokens';
import { useAppTheme } from '../../theme/useAppTheme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Row } from '../Row';

const ICONS = { saved: CloudCheck, savedLocally: CloudOff, notSynced: CloudAlert };
const MIN_WIDTH = 96;

export function SyncIndicator({ sessionId, editor }: { sessionId: string; editor: ScoreEditor }) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const fontScale = Math.min(useWindowDimensions().fontScale, COMPACT_FONT_SCALE);
  const outboxStatus = useSessionSyncStatus(sessionId);
  const hasLocalNotes = useStore(editor.state, ({ notes }) => countExcessCharacters(notes) > 0);
  const status = hasLocalNotes && outboxStatus === 'saved' ? 'savedLocally' : outboxStatus;
  const color = status === 'notSynced' ? 'error' : 'onSurfaceVariant';
  return (
    <Row
      aria-live="polite"
      style={[styles.indicator, { flexBasis: MIN_WIDTH * fontScale }]}
      testID="sync-status"
    >
      <Icon source={ICONS[status]} size={size.iconSmall} color={colors[color]} />
      <AppText
        variant="bodySmall"
        color={color}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.text}
      >
        {t(`session.sync.${status}`)}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  indicator: { flexGrow: 1 },
  text: { flexShrink: 1 },
});
