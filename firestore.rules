rules_version = '2';

// A client writes only documents that it owns. Every other write goes through a
// Cloud Function, and a path that is not listed here is denied.
service cloud.firestore {
  match /databases/{database}/documents {
    function isSignedIn() {
      return request.auth != null;
    }

    function isOwner(userId) {
      return isSignedIn() && request.auth.uid == userId;
    }

    function getProfile() {
      return get(/databases/$(database)/documents/users/$(request.auth.uid)).data;
    }

    // An ID token outlives its account by up to an hour, so writes check the profile.
    function isActiveOwner(userId) {
      return isOwner(userId) && getProfile().status != 'deleted';
    }

    // An ID token also outlives a revoked claim, so the profile must agree with it.
    function isStaff() {
      return isSignedIn()
        && request.auth.token.get('isStaff', false) == true
        && getProfile().isStaff == true;
    }

    function hasExactKeys(data, keys) {
      return data.keys().hasAll(keys) && data.keys().hasOnly(keys);
    }

    function changesOnly(keys) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(keys);
    }

    function isText(value, minLength, maxLength) {
      return value is string && value.size() >= minLength && value.size() <= maxLength;
    }

    match /sayings/{sayingId} {
      allow read;
    }

    match /holyDays/{holyDayId} {
      allow read;
    }

    match /books/{bookId} {
      allow read;
    }

    match /audioRecords/{audioRecordId} {
      allow read;
    }

    match /foundationSettings/{settingsId} {
      allow read;
    }

    // The id is `{userId}_{sayingId}`.
    match /favourites/{favouriteId} {
      allow get: if isOwner(favouriteId.split('_')[0]);
      allow list: if isOwner(resource.data.userId);
      allow create: if isActiveOwner(request.resource.data.userId)
        && hasExactKeys(request.resource.data, ['userId', 'sayingId', 'createdAt'])
        && favouriteId == request.auth.uid + '_' + request.resource.data.sayingId
        && request.resource.data.createdAt == request.time
        && exists(/databases/$(database)/documents/sayings/$(request.resource.data.sayingId));
      allow delete: if isActiveOwner(resource.data.userId);
    }
  }
}
