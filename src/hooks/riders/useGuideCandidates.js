import { EMPTY_RIDER_FILTERS, matchesNameWords, rankRiders, splitNameWords } from '@rafaga/domain';
import { useBlockedIds } from './useBlockedIds.js';
import { useCoRiders } from './useCoRiders.js';
import { useFollowList } from './useFollowLists.js';
import { useHomePoint } from './useHomePoint.js';
import { withCoRiderStatus } from './withCoRiderStatus.js';

/** Returns my co-riders and my other followers whose name matches `nameText`. */
export function useGuideCandidates(nameText) {
  const nameWords = splitNameWords(nameText);
  const homePoint = useHomePoint();
  const blockedIds = useBlockedIds();
  const coRidersQuery = useCoRiders();
  const followerPages = useFollowList('followers', { loadsAllPages: nameWords.length > 0 });

  const { known: coRiders } = rankRiders({
    coRiders: coRidersQuery.data ?? [],
    foundRiders: [],
    filters: { ...EMPTY_RIDER_FILTERS, nameWords },
    origin: homePoint,
    homePoint,
    excludedIds: blockedIds,
  });
  const coRiderIds = new Set(coRiders.map(({ id }) => id));
  const followers = (followerPages.data ?? []).filter(
    ({ id, displayName }) => !coRiderIds.has(id) && matchesNameWords(displayName, nameWords),
  );

  return { coRiders, followers, pages: withCoRiderStatus(followerPages, coRidersQuery) };
}
