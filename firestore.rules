rules_version = '2';

// Anything not matched here is denied. Cloud Functions bypass these rules and write all money,
// order and role fields.
service cloud.firestore {
  match /databases/{database}/documents {
    function getCallerProfile() {
      return get(/databases/$(database)/documents/users/$(request.auth.uid)).data;
    }

    function isUser(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    function isActive(profile) {
      return profile.get('deletionRequestedAt', null) == null;
    }

    // Claims stay valid for up to an hour after a revocation, so the profile must agree.
    function isStaffOf(storeId) {
      return request.auth != null
        && request.auth.token.get('role', null) == 'staff'
        && request.auth.token.get('staffStoreId', null) == storeId
        && getCallerProfile().role == 'staff'
        && getCallerProfile().staffStoreId == storeId
        && isActive(getCallerProfile());
    }

    function getChangedFields() {
      return request.resource.data.diff(resource.data).affectedKeys();
    }

    function isUnchanged(field) {
      return !getChangedFields().hasAny([field]);
    }

    function isText(value, maxLength) {
      return value is string && value.trim().size() > 0 && value.size() <= maxLength;
    }

    function isList(value, maxSize) {
      return value is list && value.size() <= maxSize;
    }

    function hasValidSettings(profile) {
      return getChangedFields().hasOnly(
          ['name', 'dietaryPrefs', 'locationEnabled', 'pushOrders', 'pushPromos', 'language'])
        && (isUnchanged('name') || isText(profile.name, 60))
        && (isUnchanged('dietaryPrefs') || (isList(profile.dietaryPrefs, 3)
          && profile.dietaryPrefs.hasOnly(['vegan', 'dairy-free', 'no-added-sugar'])))
        && (isUnchanged('locationEnabled') || profile.locationEnabled is bool)
        && (isUnchanged('pushOrders') || profile.pushOrders is bool)
        && (isUnchanged('pushPromos') || profile.pushPromos is bool)
        && (isUnchanged('language') || profile.language in ['en', 'ms']);
    }

    function isValidAddOn(addOns, index) {
      return addOns[index].size() == 2
        && addOns[index].choiceId.matches('.{1,128}')
        && addOns[index].qty in [1, 2, 3];
    }

    // Rules have no loops, so this checks the five add-ons from `index`.
    function hasValidAddOnsFrom(addOns, index) {
      let count = addOns.size() - index;
      return count < 1 || (isValidAddOn(addOns, index)
        && (count < 2 || isValidAddOn(addOns, index + 1))
        && (count < 3 || isValidAddOn(addOns, index + 2))
        && (count < 4 || isValidAddOn(addOns, index + 3))
        && (count < 5 || isValidAddOn(addOns, index + 4)));
    }

    function isValidFavourite(favourite) {
      return favourite.keys().hasOnly(['itemId', 'sizeCode', 'choiceIds', 'addOns', 'createdAt'])
        && isText(favourite.itemId, 128)
        && isText(favourite.sizeCode, 128)
        && isList(favourite.choiceIds, 30)
        && favourite.choiceIds.join('').size() <= 30 * 128
        && isList(favourite.addOns, 15)
        && hasValidAddOnsFrom(favourite.addOns, 0)
        && hasValidAddOnsFrom(favourite.addOns, 5)
        && hasValidAddOnsFrom(favourite.addOns, 10)
        && favourite.createdAt is timestamp;
    }

    match /stores/{storeId} {
      allow read: if true;
    }

    match /storeQueues/{storeId} {
      allow read: if true;
    }

    match /menuItems/{itemId} {
      allow read: if true;
    }

    match /rewards/{rewardId} {
      allow read: if true;
    }

    match /users/{userId} {
      allow get: if isUser(userId);
      allow update: if isUser(userId) && isActive(resource.data)
        && hasValidSettings(request.resource.data);

      match /favourites/{favouriteId} {
        allow read, delete: if isUser(userId);
        allow create, update: if isUser(userId) && isActive(getCallerProfile())
          && isValidFavourite(request.resource.data);
      }
    }

    match /orders/{orderId} {
      allow read: if isUser(resource.data.userId) || isStaffOf(resource.data.storeId);
    }

    match /payments/{paymentId} {
      allow read: if isUser(resource.data.userId);
    }

    match /vouchers/{voucherId} {
      allow read: if isUser(resource.data.userId);
    }

    match /ledgerEntries/{entryId} {
      allow read: if isUser(resource.data.userId);
    }

    match /referrals/{referredId} {
      allow read: if isUser(resource.data.referrerId);
    }

    match /giftCards/{giftCardId} {
      allow read: if isUser(resource.data.buyerId)
        || isUser(resource.data.recipientId)
        || isUser(resource.data.redeemedBy);
    }

    match /supportTickets/{ticketId} {
      allow read: if isUser(resource.data.userId);
    }

    match /notifications/{notificationId} {
      allow read: if isUser(resource.data.userId);
      allow update: if isUser(resource.data.userId)
        && getChangedFields().hasOnly(['isRead'])
        && request.resource.data.isRead is bool;
    }
  }
}
