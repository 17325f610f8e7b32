import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Role, SessionStatus } from '../../domain/documents';
import type { PackAgeLabel } from '../../domain/packAge';
import type { Tone } from '../theme/theme';
import { radius, spacing } from '../theme/tokens';
import { useAppTheme } from '../theme/useAppTheme';
import { AppText } from './AppText';

export const ROLE_TONES: Record<Role, Tone> = {
  owner: 'primary',
  chief: 'secondary',
  barista: 'tertiary',
};

export const STATUS_TONES: Record<SessionStatus, Tone> = {
  draft: 'primary',
  open: 'tertiary',
  revealed: 'secondary',
  closed: 'neutral',
};

export function Badge({ label, tone = 'neutral' }: { label: string; tone?: Tone }) {
  const { container, content } = useAppTheme().tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: container }]}>
      <AppText variant="labelMedium" style={{ color: content }}>
        {label}
      </AppText>
    </View>
  );
}

export function StatusBadge({ status }: { status: SessionStatus }) {
  const { t } = useTranslation();
  return <Badge label={t(`statuses.${status}`)} tone={STATUS_TONES[status]} />;
}

export function RoleBadge({ role }: { role: Role }) {
  const { t } = useTranslation();
  return <Badge label={t(`roles.${role}`)} tone={ROLE_TONES[role]} />;
}

export function PackAgeBadge({ label }: { label: PackAgeLabel | null }) {
  const { t } = useTranslation();
  return (
    label && <Badge label={t(`packAge.${label}`)} tone={label === 'aged' ? 'error' : 'secondary'} />
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: spacing.sm + 2,
    paddingVertical: spacing.xs,
    borderRadius: radius.chip,
  },
});
