import Bean from 'lucide-react-native/icons/bean';
import Coffee from 'lucide-react-native/icons/coffee';
import Package from 'lucide-react-native/icons/package';
import Settings from 'lucide-react-native/icons/settings';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import User from 'lucide-react-native/icons/user';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useDataClient } from '../../context/DataClientContext';
import { useFormatters } from '../../context/LanguageContext';
import { useChangeMenu } from '../../hooks/sync/useChangeMenu';
import type { UnsyncedChange } from '../../hooks/sync/useUnsyncedChanges';
import { useDocument } from '../../hooks/useDocument';
import { getChangeContext, getChangeName, getRefusalText } from '../../i18n/changeText';
import { spacing } from '../../theme/tokens';
import { ActionMenu } from '../ActionMenu';
import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { Button } from '../Button';
import { Card } from '../Card';
import { IconTile } from '../IconTile';
import { Row } from '../Row';
import { ScoreSummary } from './ScoreSummary';

const ICONS = {
  beans: Bean,
  packs: Package,
  sessions: Coffee,
  scores: SlidersHorizontal,
  defaults: Settings,
  members: User,
};

export function ChangeCard({ change }: { change: UnsyncedChange }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { actions, suggestedAction } = useChangeMenu(change);
  const { path, entry, refusal } = change;
  const { userId, outbox } = useDataClient();
  const isUnstored = useStore(outbox.state, state => state.unstoredPaths.has(path));
  const waitingKey = isUnstored ? 'sync.notSaved' : 'sync.savedOnPhone';
  const { mutation } = entry;
  const name = getChangeName(t, entry);
  // A refusal that is older than the user's removal would promise a sync that cannot happen.
  const membership = useDocument('members', userId);
  const isRemoved = membership.status === 'ready' && !membership.document;
  const ownRefusal = isRemoved ? 'not-member' : entry.refusal;

  return (
    <Card style={styles.card} testID="unsynced-change">
      <Row gap="md">
        <IconTile icon={ICONS[mutation.collection]} />
        <View style={styles.titles}>
          <AppText variant="titleMedium">{name}</AppText>
          <AppText variant="bodySmall" color="onSurfaceVariant">
            {getChangeContext(t, formatters, entry)}
          </AppText>
        </View>
        <ActionMenu title={name} actions={actions} style={styles.menu} />
      </Row>
      <Row>
        <Badge
          label={t(refusal ? 'sync.notSynced' : waitingKey)}
          tone={refusal || isUnstored ? 'error' : 'neutral'}
        />
      </Row>
      {refusal && (
        <AppText>{ownRefusal ? getRefusalText(t, ownRefusal) : t('sync.blocked')}</AppText>
      )}
      {mutation.collection === 'scores' && <ScoreSummary score={mutation.document} />}
      {suggestedAction && <Button {...suggestedAction} variant="tonal" />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, marginBottom: spacing.md },
  titles: { flex: 1 },
  menu: { marginHorizontal: -spacing.md },
});
