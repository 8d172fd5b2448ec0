import MapPin from 'lucide-react-native/icons/map-pin';
import { View } from 'react-native';
import { ListRow } from '../common/ListRow.js';
import { RowGroup } from '../common/RowGroup.js';
import { SectionHeader } from '../common/SectionHeader.js';

export function LocalityGroup({ title, icon = MapPin, localities, onSelect }) {
  if (localities.length === 0) return null;
  return (
    <View>
      {title ? <SectionHeader isOverline title={title} /> : null}
      <RowGroup>
        {localities.map((locality) => (
          <ListRow
            key={locality.id}
            icon={icon}
            title={locality.name}
            subtitle={locality.province}
            trailing={null}
            onPress={() => onSelect(locality)}
          />
        ))}
      </RowGroup>
    </View>
  );
}
