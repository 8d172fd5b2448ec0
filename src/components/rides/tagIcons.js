import Luggage from 'lucide-react-native/icons/luggage';
import Moon from 'lucide-react-native/icons/moon';
import Mountain from 'lucide-react-native/icons/mountain';
import Signpost from 'lucide-react-native/icons/signpost';
import Spline from 'lucide-react-native/icons/spline';
import Sunrise from 'lucide-react-native/icons/sunrise';

export const TAG_ICONS = {
  curves: Spline,
  road: Signpost,
  trail: Mountain,
  trips: Luggage,
  morning: Sunrise,
  night: Moon,
};
