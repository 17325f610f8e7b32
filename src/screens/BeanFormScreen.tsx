import { BeanForm } from '../components/beans/BeanForm';
import { MissingDocumentScreen } from '../components/beans/MissingDocumentScreen';
import { useDocument } from '../hooks/useDocument';
import type { ScreenProps } from '../navigation/types';

export function BeanFormScreen({ navigation, route }: ScreenProps<'BeanForm'>) {
  const { beanId, nextPackId } = route.params ?? {};
  const { document: bean, status } = useDocument('beans', beanId);

  function handleSaved(savedBeanId: string): void {
    if (!navigation.isFocused()) {
      return;
    }
    if (bean) {
      navigation.goBack();
    } else if (nextPackId) {
      navigation.replace('PackForm', { beanId: savedBeanId, newPackId: nextPackId });
    } else {
      navigation.replace('BeanDetail', { beanId: savedBeanId });
    }
  }

  if (beanId && !bean) {
    return <MissingDocumentScreen kind="bean" status={status} />;
  }
  return <BeanForm bean={bean} onSaved={handleSaved} />;
}
