import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Card } from '../Card';
import type { IconSource } from '../Icon';
import { IconTile } from '../IconTile';
import { Row } from '../Row';

interface ExportCardProps extends PropsWithChildren {
  icon: IconSource;
  title: string;
  description: string;
}

export function ExportCard({ icon, title, description, children }: ExportCardProps) {
  return (
    <Card style={styles.card}>
      <Row gap="md">
        <IconTile icon={icon} />
        <View style={styles.texts}>
          <AppText role="heading" variant="titleMedium">
            {title}
          </AppText>
          <AppText variant="bodySmall" color="onSurfaceVariant">
            {description}
          </AppText>
        </View>
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  texts: { flex: 1 },
});
