import { View } from 'react-native';
import { ListRow } from './ListRow.js';
import { Sheet } from './Sheet.js';

/** A sheet of actions. Each of `items` is `{ label, icon, onPress, subtitle?, isDestructive? }`. */
export function MenuSheet({ isOpen, onClose, title, items }) {
  function selectItem(item) {
    onClose();
    item.onPress();
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title}>
      <View>
        {items.map((item) => (
          <ListRow
            key={item.label}
            title={item.label}
            subtitle={item.subtitle}
            icon={item.icon}
            tone={item.isDestructive ? 'error' : 'info'}
            trailing={null}
            onPress={() => selectItem(item)}
          />
        ))}
      </View>
    </Sheet>
  );
}
