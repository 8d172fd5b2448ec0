import { memo } from 'react';
import { MOTORCYCLE_COLOR_VALUES } from '../../constants/colors.js';
import { ClassicMotorcycle } from './motorcycles/ClassicMotorcycle.js';
import { CustomMotorcycle } from './motorcycles/CustomMotorcycle.js';
import { NakedMotorcycle } from './motorcycles/NakedMotorcycle.js';
import { OtherMotorcycle } from './motorcycles/OtherMotorcycle.js';
import { ScooterMotorcycle } from './motorcycles/ScooterMotorcycle.js';
import { SportMotorcycle } from './motorcycles/SportMotorcycle.js';
import { TouringMotorcycle } from './motorcycles/TouringMotorcycle.js';
import { TrailMotorcycle } from './motorcycles/TrailMotorcycle.js';

const ASPECT_RATIO = 320 / 200;

const DRAWINGS = {
  naked: NakedMotorcycle,
  sport: SportMotorcycle,
  touring: TouringMotorcycle,
  trail: TrailMotorcycle,
  custom: CustomMotorcycle,
  scooter: ScooterMotorcycle,
  classic: ClassicMotorcycle,
  other: OtherMotorcycle,
};

/** Draws a motorcycle `type` in `color`, one of `MOTORCYCLE_COLORS`. It is decorative. */
export const MotorcycleIllustration = memo(function MotorcycleIllustration({ type, color, width }) {
  const Drawing = DRAWINGS[type];
  return (
    <Drawing
      width={width}
      height={width / ASPECT_RATIO}
      color={MOTORCYCLE_COLOR_VALUES[color]}
      aria-hidden
    />
  );
});
