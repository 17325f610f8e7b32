import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { useMember } from '../../context/MemberContext';
import { useDocument } from '../../hooks/useDocument';
import { radius, size } from '../../theme/tokens';
import { Avatar } from '../Avatar';
import { TabHeader } from '../TabHeader';

export function CuppingsHeader() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const member = useMember();
  const { document: company } = useDocument('companies', member.companyId);
  return (
    <TabHeader
      title={t('tabs.cuppings')}
      subtitle={company?.name}
      trailing={
        <TouchableRipple
          borderless
          role="button"
          aria-label={t('cuppings.list.account', { name: member.displayName })}
          onPress={() => navigation.navigate('Home', { screen: 'Settings' })}
          style={styles.avatar}
        >
          <Avatar name={member.displayName} size={size.touchTarget} />
        </TouchableRipple>
      }
    />
  );
}

const styles = StyleSheet.create({
  avatar: { borderRadius: radius.full },
});
