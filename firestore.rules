rules_version = '2';

// Phones read their household and register their own devices. Every other write goes through a callable, and a path
// without a rule is closed to clients.
service cloud.firestore {
  match /databases/{database}/documents {
    function isUser(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    function getMembershipPath(householdId) {
      return /databases/$(database)/documents/memberships/$(householdId + '_' + request.auth.uid);
    }

    // A former member's membership is a tombstone, which grants nothing.
    function isMember(householdId) {
      return request.auth != null
        && exists(getMembershipPath(householdId))
        && get(getMembershipPath(householdId)).data.deletedAt == null;
    }

    function isOwner(householdId) {
      return isMember(householdId) && get(getMembershipPath(householdId)).data.role == 'owner';
    }

    function isValidDevice(device) {
      return device.keys().hasOnly(['pushToken', 'platform', 'updatedAt'])
        && device.pushToken is string
        && device.pushToken.size() > 0
        && device.pushToken.size() <= 4096
        && device.platform in ['ios', 'android']
        && device.updatedAt is int;
    }

    match /users/{userId} {
      allow get: if isUser(userId);

      match /devices/{deviceId} {
        allow read, delete: if isUser(userId);
        // An ID token outlives a deleted account by up to an hour, so the user document must exist.
        allow create, update: if isUser(userId)
          && deviceId.matches('[A-Za-z0-9-]{1,64}')
          && isValidDevice(request.resource.data)
          && exists(/databases/$(database)/documents/users/$(userId));
      }
    }

    match /households/{householdId} {
      allow get: if isMember(householdId);
    }

    match /entitlements/{householdId} {
      allow get: if isMember(householdId);
    }

    match /invites/{code} {
      allow read: if isOwner(resource.data.householdId);
    }

    match /memberships/{membershipId} {
      allow read: if isMember(resource.data.householdId);
    }

    match /pets/{petId} {
      allow read: if isMember(resource.data.householdId);
    }

    match /medications/{medicationId} {
      allow read: if isMember(resource.data.householdId);
    }

    match /doseLogs/{slotId} {
      allow read: if isMember(resource.data.householdId);
    }

    match /doseConflicts/{conflictId} {
      allow read: if isMember(resource.data.householdId);
    }

    match /metrics/{metricId} {
      allow read: if isMember(resource.data.householdId);
    }
  }
}
