import { useNavigation } from '@react-navigation/native';
import Coffee from 'lucide-react-native/icons/coffee';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { calculateStockByBean } from '../../../domain/beanStock';
import type { Bean } from '../../../domain/documents';
import { useMember } from '../../context/MemberContext';
import { queryBeanPacks } from '../../data/queries';
import { useBeanActions } from '../../hooks/beans/useBeanActions';
import { useBeanHistory } from '../../hooks/beans/useBeanHistory';
import { useQuery } from '../../hooks/useQuery';
import { Button, type Action } from '../Button';
import { Screen } from '../Screen';
import { ArchivedBanner } from './ArchivedBanner';
import { BeanDetailHeader } from './BeanDetailHeader';
import { BeanDetailList } from './BeanDetailList';
import { BeanHero } from './BeanHero';
import { BeanNotes } from './BeanNotes';

/** Past this scroll offset, the hero's title is out of view and the header shows it. */
const HERO_TITLE_OFFSET = 72;

export function BeanDetail({ bean }: { bean: Bean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isScrolled, setIsScrolled] = useState(false);
  const packs = useQuery(queryBeanPacks(useMember(), bean.id));
  const history = useBeanHistory(bean.id, packs.documents);
  const actions = useBeanActions(bean, history.cuppings.length > 0);
  const stock = calculateStockByBean(packs.documents).get(bean.id);

  const addPackAction: Action = {
    label: t('beans.detail.addPack'),
    icon: Plus,
    onPress: () => navigation.navigate('PackForm', { beanId: bean.id }),
  };
  // With nothing in stock there is nothing to cup, so adding a pack is the main action.
  const mainAction: Action = stock
    ? {
        label: t('beans.detail.cup'),
        icon: Coffee,
        onPress: () => navigation.navigate('CuppingForm', { packIds: [stock.freshestPack.id] }),
      }
    : addPackAction;

  return (
    <Screen
      header={<BeanDetailHeader bean={bean} actions={actions} hasTitle={isScrolled} />}
      footer={!bean.archived && <Button {...mainAction} />}
      testID="bean-detail"
    >
      <BeanDetailList
        packs={packs}
        onScroll={offset => setIsScrolled(offset > HERO_TITLE_OFFSET)}
        history={history}
        addPackAction={stock && !bean.archived ? addPackAction : undefined}
        header={
          <>
            {bean.archived && <ArchivedBanner bean={bean} actions={actions} />}
            <BeanHero
              bean={bean}
              remainingG={packs.status === 'ready' ? (stock?.remainingG ?? 0) : null}
              history={history}
            />
            {bean.notes ? <BeanNotes notes={bean.notes} /> : null}
          </>
        }
      />
    </Screen>
  );
}
