import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuSheet } from '../common/MenuSheet.js';
import { RenamePointSheet } from './RenamePointSheet.js';

/** The actions on the point at `index` of a `useRouteEditor` result. The start stays first. */
export function RoutePointMenu({ editor, index, label, isOpen, onClose }) {
  const { t } = useTranslation('organiser');
  const [isRenaming, setIsRenaming] = useState(false);
  const isStop = index > 0;

  const items = [
    { label: t('route.rename'), icon: Pencil, onPress: () => setIsRenaming(true) },
    { label: t('route.move'), icon: MapPinned, onPress: () => editor.repickPoint(index) },
    index > 1 && {
      label: t('route.moveUp'),
      icon: ArrowUp,
      onPress: () => editor.swapPoints(index, index - 1),
    },
    isStop &&
      index < editor.points.length - 1 && {
        label: t('route.moveDown'),
        icon: ArrowDown,
        onPress: () => editor.swapPoints(index, index + 1),
      },
    isStop && {
      label: t('route.remove'),
      icon: Trash,
      isDestructive: true,
      onPress: () => editor.removePoint(index),
    },
  ].filter(Boolean);

  return (
    <>
      <MenuSheet isOpen={isOpen} onClose={onClose} title={label} items={items} />
      <RenamePointSheet
        isOpen={isRenaming}
        label={label}
        onSave={(newLabel) => editor.renamePoint(index, newLabel)}
        onClose={() => setIsRenaming(false)}
      />
    </>
  );
}
