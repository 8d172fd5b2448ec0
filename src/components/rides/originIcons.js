import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import Warehouse from 'lucide-react-native/icons/warehouse';

export const ORIGIN_ICONS = { garage: Warehouse, position: LocateFixed, locality: MapPin };
