
    match /contacts/{contactId} {
      function getContactFields() {
        return ['name', 'company', 'phones', 'emails', 'tags', 'habits', 'lang', 'ownerUserId',
          'leadSource', 'marketingConsentAt'];
      }

      function isValidContact() {
        return isRequiredText('name') && isText('company', 200) && isList('phones', 20)
          && isList('emails', 20) && isList('tags', 50) && isMap('habits');
      }

      allow read: if isWorkgroupRecord();
      allow create: if isWorkgroupCreate() && createsOnly(getContactFields()) && isValidContact()
        && isCaller(getField('ownerUserId'));
      allow update: if isWorkgroupUpdate() && changesOnly(getContactFields()) && isValidContact()
        && isCaller(resource.data.ownerUserId) && isActiveColleague(getField('ownerUserId'));
      allow delete: if isAlreadyDeleted()
        || (isWorkgroupRecord() && isCaller(resource.data.ownerUserId));
    }

    match /contactBoatLinks/{linkId} {
      function isValidLink() {
        return isRequiredText('contactId') && isRequiredText('boatId')
          && getField('kind') in ['owns', 'interested'];
      }

      allow read: if isWorkgroupRecord();
      allow create: if isWorkgroupCreate() && createsOnly(['contactId', 'boatId', 'kind'])
        && isValidLink();
      allow update: if isWorkgroupUpdate() && changesOnly(['kind']) && isValidLink();
      allow delete: if isAlreadyDeleted() || isWorkgroupRecord();
    }

    match /activities/{activityId} {
      function isOwnNoteOrCall() {
        return isCaller(resource.data.byUserId) && resource.data.type in ['note', 'call'];
      }

      function hasNoTranslations() {
        return request.resource.data.get('translations', {}) == {};
      }

      allow read: if isWorkgroupRecord();
      allow create: if isWorkgroupCreate() && isCaller(getField('byUserId'))
        && createsOnly(['type', 'contactId', 'boatId', 'text', 'lang', 'at', 'byUserId', 'cardId',
          'fromColumnName', 'toColumnName', 'quoteId', 'translations'])
        && getField('type') in ['call', 'note', 'email', 'quote_sent', 'stage_change']
        && hasNoTranslations()
        && getField('at') is timestamp && isText('text', 10000);
      // Only the server stores a translation, and an edit must clear those of the previous text.
      allow update: if isWorkgroupUpdate() && isOwnNoteOrCall()
        && changesOnly(['text', 'lang', 'translations']) && hasNoTranslations()
        && isText('text', 10000) && isText('lang', 20);
      allow delete: if isAlreadyDeleted() || (isWorkgroupRecord() && isOwnNoteOrCall());
    }

    match /matches/{contactId} {
      allow read: if isWorkgroupRecord();
    }
