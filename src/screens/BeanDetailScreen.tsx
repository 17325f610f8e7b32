import { BeanDetail } from '../components/beans/BeanDetail';
import { MissingDocumentScreen } from '../components/beans/MissingDocumentScreen';
import { useDocument } from '../hooks/useDocument';
import type { ScreenProps } from '../navigation/types';

export function BeanDetailScreen({ route }: ScreenProps<'BeanDetail'>) {
  const { document: bean, status } = useDocument('beans', route.params.beanId);
  if (!bean) {
    return <MissingDocumentScreen kind="bean" status={status} />;
  }
  return <BeanDetail key={bean.id} bean={bean} />;
}
