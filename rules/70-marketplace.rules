
    match /berths/{berthId} {
      function getBerthFields() {
        return ['marina', 'code', 'lengthM', 'widthM', 'mode', 'priceEur', 'rentPeriod',
          'sharedToMarketplace'];
      }

      function isValidBerth() {
        return isRequiredText('marina') && isRequiredText('code') && isAmount('priceEur')
          && getField('lengthM') is number && getField('widthM') is number
          && getField('mode') in ['sale', 'rent'];
      }

      allow read: if isWorkgroupRecord();
      allow read: if isActive() && resource.data.sharedToMarketplace == true;
      allow create: if isWorkgroupCreate() && createsOnly(getBerthFields().concat(['listerUserId']))
        && isValidBerth() && isCaller(getField('listerUserId'));
      allow update: if isWorkgroupUpdate() && changesOnly(getBerthFields()) && isValidBerth();
      allow delete: if isAlreadyDeleted() || isAdmin(resource.data.workgroupId)
        || (isWorkgroupRecord() && isCaller(resource.data.listerUserId));
    }

    // `boat` is displayed at once; a trigger then replaces it, or deletes an offer of a private boat.
    match /networkOffers/{offerId} {
      allow read: if isWorkgroupRecord();
      allow create, update: if isWorkgroupCreate() && createsOnly(['boatId', 'boat'])
        && offerId == getField('workgroupId') + '_' + getField('boatId')
        && (resource == null || isWorkgroupRecord());
      allow delete: if isAlreadyDeleted() || isWorkgroupRecord();
    }
