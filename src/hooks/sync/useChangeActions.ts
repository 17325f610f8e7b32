import { useTranslation } from 'react-i18next';

import { useConfirm } from '../../context/ConfirmContext';
import { useDataClient } from '../../context/DataClientContext';
import { useFormatters } from '../../context/LanguageContext';
import { useServices } from '../../context/ServicesContext';
import { getEntryPath, isUserChange, type UserChangeEntry } from '../../data/outbox/outboxStorage';
import { formatScoresText, getChangeName } from '../../i18n/changeText';
import { useAsyncAction } from '../useAsyncAction';

const MAX_LISTED_NAME_COUNT = 8;

/** Each action takes the entries that it applies to. */
export function useChangeActions() {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { sharing } = useServices();
  const confirm = useConfirm();
  const client = useDataClient();
  const { outbox } = client;

  function formatNames(entries: readonly UserChangeEntry[]): string {
    const lines = entries
      .slice(0, MAX_LISTED_NAME_COUNT)
      .map(
        entry => `• ${t(`sync.kinds.${entry.mutation.collection}`)}: ${getChangeName(t, entry)}`,
      );
    const count = entries.length - lines.length;
    return [...lines, ...(count > 0 ? [t('sync.discard.moreCount', { count })] : [])].join('\n');
  }

  const discardChanges = useAsyncAction(async (entries: readonly UserChangeEntry[]) => {
    const discarded = [...entries, ...outbox.getDependents(entries)];
    const changes = discarded.filter(isUserChange);
    const hasDependents = changes.length > entries.length;
    const message = t(hasDependents ? 'sync.discard.dependentsMessage' : 'sync.discard.message');
    const isConfirmed = await confirm({
      title: t('sync.discard.title', { count: changes.length }),
      message: `${message}\n\n${formatNames(changes)}`,
      confirmLabel: t('sync.discard.action'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await outbox.removeEntries(discarded.map(getEntryPath));
    }
  });

  const shareScores = useAsyncAction((entries: readonly UserChangeEntry[]) =>
    sharing.shareText(formatScoresText(t, formatters, entries)),
  );

  const retryChanges = useAsyncAction(async (entries: readonly UserChangeEntry[]) => {
    await outbox.setRefusal(entries.map(getEntryPath), null);
    client.retry();
  });

  return {
    discardChanges: discardChanges.run,
    shareScores: shareScores.run,
    retryChanges: retryChanges.run,
  };
}
