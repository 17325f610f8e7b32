import { MissingDocumentScreen } from '../components/beans/MissingDocumentScreen';
import { PackForm } from '../components/beans/PackForm';
import { useDocument } from '../hooks/useDocument';
import type { ScreenProps } from '../navigation/types';

export function PackFormScreen({ route }: ScreenProps<'PackForm'>) {
  const { beanId, packId, newPackId } = route.params;
  const bean = useDocument('beans', beanId);
  const pack = useDocument('packs', packId);

  if (!bean.document) {
    return <MissingDocumentScreen kind="bean" status={bean.status} />;
  }
  if (packId && !pack.document) {
    return <MissingDocumentScreen kind="pack" status={pack.status} />;
  }
  return <PackForm bean={bean.document} pack={pack.document} newPackId={newPackId} />;
}
