import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import type { Action } from './Button';
import { Card } from './Card';
import { IconButton } from './IconButton';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

export interface MenuAction extends Omit<Action, 'isBusy'> {
  /** Shown under the label, such as the reason that the action is disabled. */
  hint?: string;
  isDestructive?: boolean;
}

interface ActionMenuProps {
  /** Names what the actions apply to. */
  title: string;
  /** Falsy entries are skipped, and the menu is hidden when none is left. */
  actions: (MenuAction | false | null | undefined)[];
  label?: string;
  style?: StyleProp<ViewStyle>;
}

/** An overflow button whose actions open in a sheet, within reach of one thumb. */
export function ActionMenu({ title, actions, label, style }: ActionMenuProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const availableActions = actions.filter(action => !!action);
  if (availableActions.length === 0) {
    return null;
  }

  return (
    <>
      <IconButton
        icon={EllipsisVertical}
        label={label ?? t('common.moreActions')}
        onPress={() => setIsOpen(true)}
        style={style}
      />
      <Sheet isVisible={isOpen} title={title} onDismiss={() => setIsOpen(false)}>
        <Card variant="list">
          {availableActions.map(({ label: actionLabel, hint, onPress, ...rowProps }) => (
            <ListRow
              {...rowProps}
              key={actionLabel}
              title={actionLabel}
              subtitle={hint}
              onPress={() => {
                setIsOpen(false);
                onPress();
              }}
            />
          ))}
        </Card>
      </Sheet>
    </>
  );
}
