import { useNavigation } from '@react-navigation/native';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Play from 'lucide-react-native/icons/play';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Session } from '../../../domain/documents';
import { useSessionTransition } from '../../hooks/session/useSessionTransition';
import { AppText } from '../AppText';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { Row } from '../Row';
import { Screen } from '../Screen';
import { BlindKeySheet } from './BlindKeySheet';
import { SessionHeader } from './SessionHeader';
import { SessionStatusBar } from './SessionStatusBar';
import { TableOverview } from './TableOverview';

export function DraftView({ session }: { session: Session }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isKeyShown, setIsKeyShown] = useState(false);
  // Defined only for the creator, who alone may also edit the draft and see its key.
  const start = useSessionTransition(session);

  const footer = start ? (
    <Row isWrapping>
      <Button
        variant="tonal"
        label={t('common.edit')}
        onPress={() => navigation.navigate('CuppingForm', { draftId: session.id })}
        style={styles.button}
      />
      <Button {...start} icon={Play} style={styles.button} />
    </Row>
  ) : (
    <AppText color="onSurfaceVariant" style={styles.note}>
      {t('session.awaitsStart')}
    </AppText>
  );

  return (
    <Screen
      isScrollable
      header={<SessionHeader session={session} />}
      footer={footer}
      testID="session-screen"
    >
      <SessionStatusBar session={session} />
      {session.concealed && (
        <Banner
          tone="secondary"
          icon={EyeOff}
          title={t('session.blind.title')}
          message={t(start ? 'session.blind.creatorMessage' : 'session.blind.cupperMessage')}
          action={
            start && { label: t('session.blind.showKey'), onPress: () => setIsKeyShown(true) }
          }
        />
      )}
      <TableOverview session={session} />
      {isKeyShown && <BlindKeySheet session={session} onDismiss={() => setIsKeyShown(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 }, note: { textAlign: 'center' } });
