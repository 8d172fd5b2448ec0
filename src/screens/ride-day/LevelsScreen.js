import { CHECK_IN_POINTS, getLevel, LEVELS, ORGANISER_POINTS, POINTS_PER_KM } from '@rafaga/domain';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Flag from 'lucide-react-native/icons/flag';
import Flame from 'lucide-react-native/icons/flame';
import Route from 'lucide-react-native/icons/route';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListRow } from '../../components/common/ListRow.js';
import { RowGroup } from '../../components/common/RowGroup.js';
import { ScreenHeader } from '../../components/common/ScreenHeader.js';
import { ScrollScreen } from '../../components/common/ScrollScreen.js';
import { SectionHeader } from '../../components/common/SectionHeader.js';
import { Text } from '../../components/common/Text.js';
import { LevelRow } from '../../components/ride-day/LevelRow.js';
import { LevelSummary } from '../../components/ride-day/LevelSummary.js';
import { useMyProfile } from '../../hooks/common/useMyProfile.js';

const POINT_SOURCES = [
  { id: 'checkIn', icon: CircleCheck, points: CHECK_IN_POINTS },
  { id: 'km', icon: Route, points: POINTS_PER_KM },
  { id: 'organise', icon: Flag, points: ORGANISER_POINTS },
];

export function LevelsScreen() {
  const { t } = useTranslation('rideDay');
  const profile = useMyProfile();

  return (
    <ScrollScreen header={<ScreenHeader title={t('levels.title')} />}>
      <LevelSummary profile={profile} />
      <View>
        <SectionHeader title={t('levels.earning')} />
        <RowGroup>
          {POINT_SOURCES.map(({ id, icon, points }) => (
            <ListRow
              key={id}
              icon={icon}
              title={t(`levels.${id}.title`)}
              subtitle={t(`levels.${id}.hint`)}
              trailing={<Text variant="cardTitle" color="primary">{`+${points}`}</Text>}
            />
          ))}
          <ListRow
            icon={Flame}
            tone="warning"
            title={t('levels.streak.title')}
            subtitle={t('levels.streak.hint')}
          />
        </RowGroup>
      </View>
      <View>
        <SectionHeader title={t('levels.all', { count: LEVELS.length })} />
        <RowGroup>
          {LEVELS.map((definition) => (
            <LevelRow
              key={definition.level}
              {...definition}
              currentLevel={getLevel(profile.points)}
            />
          ))}
        </RowGroup>
      </View>
    </ScrollScreen>
  );
}
