import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/common/EmptyState.js';
import { ListRow } from '../../components/common/ListRow.js';
import { QueryBoundary } from '../../components/common/QueryBoundary.js';
import { RowGroup } from '../../components/common/RowGroup.js';
import { RowsSkeleton } from '../../components/common/RowsSkeleton.js';
import { ScreenHeader } from '../../components/common/ScreenHeader.js';
import { ScrollScreen } from '../../components/common/ScrollScreen.js';
import { Text } from '../../components/common/Text.js';
import { UnblockButton } from '../../components/riders/UnblockButton.js';
import { useOutgoingBlocks } from '../../hooks/riders/useBlocks.js';

function BlockList({ blocks }) {
  const { t } = useTranslation('riders');
  if (blocks.length === 0) {
    return (
      <EmptyState
        icon={ShieldCheck}
        title={t('blocked.emptyTitle')}
        message={t('blocked.emptyMessage')}
      />
    );
  }

  const newestFirst = [...blocks].sort((first, second) => second.createdAt - first.createdAt);
  return (
    <>
      <Text color="textSecondary">{t('blocked.explanation')}</Text>
      <RowGroup>
        {newestFirst.map((block) => (
          <ListRow
            key={block.id}
            title={block.blockedName}
            trailing={<UnblockButton isCompact block={block} />}
          />
        ))}
      </RowGroup>
    </>
  );
}

export function BlockedRidersScreen() {
  const { t } = useTranslation('riders');
  const query = useOutgoingBlocks();
  return (
    <ScrollScreen header={<ScreenHeader title={t('blocked.title')} />}>
      <QueryBoundary query={query} skeleton={<RowsSkeleton rowCount={3} />}>
        {(blocks) => <BlockList blocks={blocks} />}
      </QueryBoundary>
    </ScrollScreen>
  );
}
