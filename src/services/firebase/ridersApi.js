import { withProfileDefaults } from '@rafaga/domain';
import {
  collection,
  doc,
  documentId,
  limit,
  orderBy,
  query,
  serverTimestamp,
  startAfter,
  Timestamp,
  where,
} from 'firebase/firestore';

const MAX_CO_RIDER_COUNT = 100;
const FOLLOW_PAGE_SIZE = 20;
const FOLLOW_FIELDS = {
  followers: { ownField: 'followeeId', otherField: 'followerId' },
  following: { ownField: 'followerId', otherField: 'followeeId' },
};
const HIDDEN_PROFILE_REASONS = ['permission-denied', 'profile-private', 'profile-not-found'];

/** Resolves to null for a profile that is private or deleted: the rules do not tell them apart. */
async function nullIfHidden(request) {
  try {
    return await request;
  } catch (error) {
    if (HIDDEN_PROFILE_REASONS.includes(error.reason)) return null;
    throw error;
  }
}

export function createRidersApi(client) {
  const { db } = client;
  const getFollowRef = (followerId, followeeId) =>
    doc(db, 'follows', `${followerId}_${followeeId}`);
  const getBlockRef = (blockerId, blockedId) => doc(db, 'blocks', `${blockerId}_${blockedId}`);
  const queryFollows = (profileId, kind) =>
    query(collection(db, 'follows'), where(FOLLOW_FIELDS[kind].ownField, '==', profileId));
  const queryBlocks = (field, profileId) =>
    query(collection(db, 'blocks'), where(field, '==', profileId));

  /** One read a profile, because one unreadable profile fails a whole `in` query. */
  async function readVisibleProfiles(profileIds) {
    const profiles = await Promise.all(
      profileIds.map((id) => nullIfHidden(client.readRecord(doc(db, 'profiles', id)))),
    );
    return profiles.filter((profile) => profile !== null).map(withProfileDefaults);
  }

  async function readRiderProfile(profileId) {
    const [profile, motorcycles, availability] = await Promise.all([
      client.readRecord(doc(db, 'profiles', profileId)),
      client.readRecords(collection(db, 'profiles', profileId, 'motorcycles')),
      client.readRecords(collection(db, 'profiles', profileId, 'availability')),
    ]);
    return {
      profile: withProfileDefaults(profile),
      motorcycles,
      availabilityKeys: availability.map(({ id }) => id),
    };
  }

  return {
    /**
     * Returns `{ profile, motorcycles, availabilityKeys }`, or null when the profile is hidden.
     * `rideId` names a shared ride, through which a non-discoverable rider can be read.
     */
    async fetchRiderProfile({ profileId, rideId }) {
      const rider = await nullIfHidden(readRiderProfile(profileId));
      if (rider || !rideId) return rider;
      return nullIfHidden(client.callFunction('getCoParticipantProfile', { profileId, rideId }));
    },

    /** Returns the discoverable profiles of my most frequent co-riders, with `sharedRideCount`. */
    async fetchCoRiders(profileId) {
      const coRiders = await client.readRecords(
        query(
          collection(db, 'profiles', profileId, 'coRiders'),
          orderBy('sharedRideCount', 'desc'),
          limit(MAX_CO_RIDER_COUNT),
        ),
      );
      const rideCounts = new Map(coRiders.map(({ id, sharedRideCount }) => [id, sharedRideCount]));
      const profiles = await readVisibleProfiles([...rideCounts.keys()]);
      return profiles.map((profile) => ({
        ...profile,
        sharedRideCount: rideCounts.get(profile.id),
      }));
    },

    async fetchVisibleProfileIds(profileIds) {
      return (await readVisibleProfiles(profileIds)).map(({ id }) => id);
    },

    /** Returns `{ riders, nextCursor }`, newest first. `kind` is `followers` or `following`. */
    async fetchFollowPage(profileId, { kind, cursor }) {
      const follows = await client.readRecords(
        query(
          queryFollows(profileId, kind),
          orderBy('createdAt', 'desc'),
          orderBy(documentId(), 'desc'),
          ...(cursor ? [startAfter(Timestamp.fromMillis(cursor.createdAt), cursor.id)] : []),
          limit(FOLLOW_PAGE_SIZE),
        ),
      );
      const { otherField } = FOLLOW_FIELDS[kind];
      const riders = await readVisibleProfiles(follows.map((follow) => follow[otherField]));
      if (follows.length < FOLLOW_PAGE_SIZE) return { riders, nextCursor: null };

      const { id, createdAt } = follows.at(-1);
      return { riders, nextCursor: { id, createdAt } };
    },

    async fetchFollowCounts(profileId) {
      const [followers, following] = await Promise.all([
        client.countRecords(queryFollows(profileId, 'followers')),
        client.countRecords(queryFollows(profileId, 'following')),
      ]);
      return { followers, following };
    },

    subscribeToIsFollowing: ({ followerId, followeeId }, onData, onError) =>
      client.subscribeToRecord(
        getFollowRef(followerId, followeeId),
        (follow) => onData(follow !== null),
        onError,
      ),

    followRider: ({ followerId, followeeId }) =>
      client.commitWrites((transaction) => {
        const follow = { followerId, followeeId, createdAt: serverTimestamp() };
        transaction.set(getFollowRef(followerId, followeeId), follow);
      }),

    unfollowRider: ({ followerId, followeeId }) =>
      client.commitWrites((transaction) => {
        transaction.delete(getFollowRef(followerId, followeeId));
      }),

    subscribeToOutgoingBlocks: (profileId, onData, onError) =>
      client.subscribeToRecords(queryBlocks('blockerId', profileId), onData, onError),

    subscribeToIncomingBlocks: (profileId, onData, onError) =>
      client.subscribeToRecords(queryBlocks('blockedId', profileId), onData, onError),

    blockRider: ({ blockerId, blockedId, blockedName }) =>
      client.commitWrites((transaction) => {
        const block = { blockerId, blockedId, blockedName, createdAt: serverTimestamp() };
        transaction.set(getBlockRef(blockerId, blockedId), block);
      }),

    unblockRider: ({ blockerId, blockedId }) =>
      client.commitWrites((transaction) => {
        transaction.delete(getBlockRef(blockerId, blockedId));
      }),

    reportContent: (report) => client.callFunction('reportContent', report),
  };
}
