import { useTranslation } from 'react-i18next';

import type { Session } from '../../../domain/documents';
import { useSessionTransition } from '../../hooks/session/useSessionTransition';
import { AppText } from '../AppText';
import { OnlineButton } from '../form/OnlineButton';

/** The remaining step of a personal session whose samples are all submitted, for a `HeroCard`. */
export function RevealPrompt({ session }: { session: Session }) {
  const { t } = useTranslation();
  const reveal = useSessionTransition(session);
  return (
    <>
      <AppText color="onPrimaryContainer">{t('cuppings.hero.revealPrompt')}</AppText>
      {reveal && <OnlineButton {...reveal} />}
    </>
  );
}
