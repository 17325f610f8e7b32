import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import type { Role } from '../../../domain/documents';
import { useToast } from '../../context/ToastContext';

export function useRoleChangeToast(role: Role): void {
  const { t } = useTranslation();
  const { showMessage } = useToast();
  const previousRoleRef = useRef(role);

  useEffect(() => {
    if (role !== previousRoleRef.current) {
      previousRoleRef.current = role;
      showMessage(t(`team.ownRoleChanged.${role}`));
    }
  }, [role, showMessage, t]);
}
