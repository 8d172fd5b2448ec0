import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { Icon } from './Icon.js';
import { ListRow } from './ListRow.js';

/** A `ListRow` that is one choice among several. */
export function RadioRow({ isSelected, ...props }) {
  const mark = (
    <Icon
      icon={isSelected ? CircleCheck : Circle}
      color={isSelected ? 'primary' : 'outline'}
      size={24}
    />
  );
  return <ListRow role="radio" aria-checked={isSelected} trailing={mark} {...props} />;
}
