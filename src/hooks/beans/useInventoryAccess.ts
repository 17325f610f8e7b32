import type { OwnedDocument } from '../../../domain/documents';
import { canEditInventory, isCreator } from '../../../domain/permissions';
import { useMember } from '../../context/MemberContext';
import { useIsOnline } from '../useIsOnline';

/** What the user may do with a bean or a pack. An undefined `document` is a new one. */
export function useInventoryAccess(document: OwnedDocument | undefined) {
  const member = useMember();
  const isOnline = useIsOnline();
  return {
    canEdit: !document || canEditInventory(member, document),
    /** Another member's document is saved through a callable, which cannot be queued. */
    needsConnection: !isOnline && document !== undefined && !isCreator(member, document),
  };
}
