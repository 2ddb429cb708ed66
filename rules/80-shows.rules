
    match /shows/{showId} {
      function isValidShow() {
        return createsOnly(['name', 'venue', 'stand', 'startDate', 'endDate', 'staffIds'])
          && isRequiredText('name') && isText('venue', 200) && isText('stand', 200)
          && isRequiredText('startDate') && isRequiredText('endDate') && isList('staffIds', 200);
      }

      allow read: if isWorkgroupRecord();
      allow create: if isWorkgroupCreate() && isValidShow();
      allow update: if isWorkgroupUpdate() && isValidShow();
      allow delete: if isAlreadyDeleted() || isWorkgroupRecord();
    }

    // The show need not exist, so a visitor queued offline still arrives after it is deleted.
    match /showVisits/{visitId} {
      allow read: if isWorkgroupRecord();
      allow create: if isWorkgroupCreate() && isCaller(getField('byUserId'))
        && createsOnly(['showId', 'byUserId', 'at', 'name', 'phone', 'email', 'boatTypes', 'boatId',
          'marketingConsentAt'])
        && isRequiredText('showId') && isRequiredText('name') && isText('phone', 200)
        && isText('email', 200) && isList('boatTypes', 10) && getField('at') is timestamp;
    }
