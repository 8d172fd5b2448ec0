rules_version = '2';

// Clients write only what they own. Every other write is denied here and made by Cloud Functions.
service cloud.firestore {
  match /databases/{database}/documents {
    function isSignedIn() {
      return request.auth != null;
    }

    function isCaller(profileId) {
      return isSignedIn() && request.auth.uid == profileId;
    }

    function getProfilePath(profileId) {
      return /databases/$(database)/documents/profiles/$(profileId);
    }

    // An ID token outlives a deleted account, so a write also needs the caller's profile.
    function isActiveCaller(profileId) {
      return isCaller(profileId) && existsAfter(getProfilePath(profileId));
    }

    function hasExactFields(data, fieldNames) {
      return data.keys().hasAll(fieldNames) && data.keys().hasOnly(fieldNames);
    }

    function changesOnly(fieldNames) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fieldNames);
    }

    // The pattern counts code points, as the forms do; `size()` would count an emoji twice.
    function isText(value, minLength, maxLength) {
      return value is string
        && value.trim() != ''
        && value.matches('.{' + string(minLength) + ',' + string(maxLength) + '}');
    }

    function isId(value) {
      return value is string && value.matches('[A-Za-z0-9-]{1,64}');
    }

    function isInRange(value, min, max) {
      return value is number && value >= min && value <= max;
    }

    // A follow or block has the id `{ownerId}_{targetId}`.
    function isValidPair(pairId, ownerId, targetId) {
      return isActiveCaller(ownerId)
        && isId(targetId)
        && targetId != ownerId
        && pairId == ownerId + '_' + targetId
        && exists(getProfilePath(targetId));
    }

    function isPairOwner(pairId) {
      return isCaller(pairId.split('_')[0]);
    }

    function isPairMember(pairId) {
      return isSignedIn() && request.auth.uid in pairId.split('_');
    }

    match /profiles/{profileId} {
      function getEditableFields() {
        return [
          'displayName', 'homeLocality', 'homeLocalityId', 'ridingStyle', 'discoverable',
          'primaryMotorcycleId', 'language'
        ];
      }

      function isValidProfile(profile) {
        return isText(profile.displayName, 2, 40)
          && isText(profile.homeLocality, 1, 100)
          && isId(profile.homeLocalityId)
          && profile.ridingStyle in ['relaxed', 'moderate', 'sporty']
          && profile.discoverable is bool
          && (profile.primaryMotorcycleId == null || isId(profile.primaryMotorcycleId))
          && profile.language in ['es', 'en'];
      }

      function canReadProfile() {
        return isCaller(profileId)
          || (isSignedIn() && get(getProfilePath(profileId)).data.discoverable == true);
      }

      allow read: if isCaller(profileId) || (isSignedIn() && resource.data.discoverable == true);
      allow create: if isCaller(profileId)
        && hasExactFields(request.resource.data, getEditableFields().concat(['createdAt']))
        && request.resource.data.createdAt == request.time
        && isValidProfile(request.resource.data);
      allow update: if isCaller(profileId)
        && changesOnly(getEditableFields())
        && isValidProfile(request.resource.data);

      match /motorcycles/{motorcycleId} {
        function isValidMotorcycle(motorcycle) {
          return hasExactFields(motorcycle, ['ownerId', 'type', 'make', 'model', 'cc', 'color', 'createdAt'])
            && isId(motorcycleId)
            && motorcycle.ownerId == profileId
            && motorcycle.type in ['naked', 'sport', 'touring', 'trail', 'custom', 'scooter', 'classic', 'other']
            && isText(motorcycle.make, 1, 40)
            && isText(motorcycle.model, 1, 40)
            && motorcycle.cc is int
            && (motorcycle.cc == 0 || isInRange(motorcycle.cc, 50, 2500))
            && motorcycle.color in ['blue', 'red', 'orange', 'yellow', 'green', 'silver', 'graphite'];
        }

        allow read: if canReadProfile();
        allow create: if isActiveCaller(profileId)
          && isValidMotorcycle(request.resource.data)
          && request.resource.data.createdAt == request.time;
        // A create that is retried after a lost response arrives as an update with a new time.
        allow update: if isCaller(profileId)
          && isValidMotorcycle(request.resource.data)
          && request.resource.data.createdAt in [resource.data.createdAt, request.time];
        allow delete: if isCaller(profileId);
      }

      match /availability/{availabilityKey} {
        function isValidAvailability(availability) {
          return hasExactFields(availability, ['profileId', 'weekday', 'slot'])
            && availability.profileId == profileId
            && availability.weekday is int
            && isInRange(availability.weekday, 0, 6)
            && availability.slot in ['morning', 'afternoon', 'evening']
            && availabilityKey == string(availability.weekday) + '_' + availability.slot;
        }

        allow read: if canReadProfile();
        allow create, update: if isActiveCaller(profileId) && isValidAvailability(request.resource.data);
        allow delete: if isCaller(profileId);
      }

      // The exact garage point. The profile holds only the centre of its geohash cell.
      match /private/garage {
        function isValidPoint(point) {
          return hasExactFields(point, ['lat', 'lng'])
            && isInRange(point.lat, -90, 90)
            && isInRange(point.lng, -180, 180);
        }

        allow get, delete: if isCaller(profileId);
        allow create, update: if isActiveCaller(profileId) && isValidPoint(request.resource.data);
      }

      match /coRiders/{otherId} {
        allow read: if isCaller(profileId);
      }

      match /notifications/{notificationId} {
        allow read: if isCaller(profileId);
        allow update: if isCaller(profileId)
          && changesOnly(['readAt'])
          && request.resource.data.readAt is timestamp;
      }
    }

    match /rides/{rideId} {
      function getRide() {
        return get(/databases/$(database)/documents/rides/$(rideId)).data;
      }

      function isParticipant() {
        return isSignedIn()
          && exists(/databases/$(database)/documents/rides/$(rideId)/participations/$(request.auth.uid));
      }

      allow read: if isSignedIn();

      match /stops/{order} {
        allow read: if isSignedIn();
      }

      // The QR secret.
      match /private/checkIn {
        allow get: if isCaller(getRide().organiserId) || isCaller(getRide().guideId);
      }

      match /participations/{profileId} {
        allow get: if isCaller(profileId);
        allow read: if isParticipant() || isCaller(getRide().guideId);
        allow read: if isSignedIn()
          && resource.data.discoverable == true
          && getRide().status == 'scheduled';
      }
    }

    // A collection-group query lists only the caller's own participations.
    match /{parentPath=**}/participations/{participationId} {
      allow list: if isCaller(resource.data.profileId);
    }

    match /follows/{followId} {
      function hasBlocked(blockerId, blockedId) {
        return exists(/databases/$(database)/documents/blocks/$(blockerId + '_' + blockedId));
      }

      function isValidFollow(follow) {
        return hasExactFields(follow, ['followerId', 'followeeId', 'createdAt'])
          && follow.createdAt == request.time
          && isValidPair(followId, follow.followerId, follow.followeeId)
          && !hasBlocked(follow.followerId, follow.followeeId)
          && !hasBlocked(follow.followeeId, follow.followerId);
      }

      allow get: if isPairMember(followId);
      allow list: if isCaller(resource.data.followerId) || isCaller(resource.data.followeeId);
      allow create, update: if isValidFollow(request.resource.data);
      allow delete: if isPairOwner(followId);
    }

    match /blocks/{blockId} {
      function isValidBlock(block) {
        return hasExactFields(block, ['blockerId', 'blockedId', 'blockedName', 'createdAt'])
          && block.createdAt == request.time
          && isText(block.blockedName, 2, 40)
          && isValidPair(blockId, block.blockerId, block.blockedId);
      }

      allow get: if isPairMember(blockId);
      allow list: if isCaller(resource.data.blockerId) || isCaller(resource.data.blockedId);
      allow create, update: if isValidBlock(request.resource.data);
      allow delete: if isPairOwner(blockId);
    }

    match /pointsEvents/{eventId} {
      allow read: if isCaller(resource.data.profileId);
    }
  }
}
