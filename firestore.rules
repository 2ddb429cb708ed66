rules_version = '2';

service cloud.firestore {
  match /databases/{database}/documents {
    // Everything is denied unless a rule below allows it. docs/data-model.md explains each owner.

    // Callers

    function getUser(userId) {
      return get(/databases/$(database)/documents/users/$(userId)).data;
    }

    function isCaller(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    function isActive() {
      return request.auth != null && getUser(request.auth.uid).active == true;
    }

    function isMember(workgroupId) {
      return isActive() && getUser(request.auth.uid).workgroupId == workgroupId;
    }

    function isAdmin(workgroupId) {
      return isMember(workgroupId) && getUser(request.auth.uid).role == 'admin';
    }

    function isActiveColleague(userId) {
      return getUser(userId).active == true && isMember(getUser(userId).workgroupId);
    }

    // Workgroup records. Caches sync on updatedAt, so every write sets it to the server's time.

    function isWorkgroupRecord() {
      return isMember(resource.data.workgroupId);
    }

    function isWorkgroupCreate() {
      return isMember(request.resource.data.workgroupId)
        && request.resource.data.updatedAt == request.time;
    }

    function isWorkgroupUpdate() {
      return isWorkgroupCreate() && request.resource.data.workgroupId == resource.data.workgroupId;
    }

    // A queued delete succeeds when another client has already deleted the record.
    function isAlreadyDeleted() {
      return resource == null && isActive();
    }

    function createsOnly(fieldNames) {
      return request.resource.data.keys()
        .hasOnly(fieldNames.concat(['id', 'workgroupId', 'createdAt', 'updatedAt']));
    }

    function changesOnly(fieldNames) {
      return request.resource.data.diff(resource.data).affectedKeys()
        .hasOnly(fieldNames.concat(['updatedAt']));
    }

    function isUnchanged(fieldName) {
      return request.resource.data.get(fieldName, null) == resource.data.get(fieldName, null);
    }

    // Field types. An absent or null field passes.

    function getField(fieldName) {
      return request.resource.data.get(fieldName, null);
    }

    function isText(fieldName, maxLength) {
      let value = getField(fieldName);
      return value == null || (value is string && value.size() <= maxLength);
    }

    function isAmount(fieldName) {
      let value = getField(fieldName);
      return value == null || (value is number && value >= 0);
    }

    function isList(fieldName, maxSize) {
      let value = getField(fieldName);
      return value == null || (value is list && value.size() <= maxSize);
    }

    function isMap(fieldName) {
      let value = getField(fieldName);
      return value == null || value is map;
    }

    function isRequiredText(fieldName) {
      let value = getField(fieldName);
      return value is string && value.size() > 0 && value.size() <= 200;
    }

    match /workgroups/{workgroupId} {
      allow get: if isMember(workgroupId);
      allow list: if isWorkgroupRecord();
    }

    match /users/{userId} {
      allow read: if isCaller(userId) || isWorkgroupRecord();
      allow update: if isCaller(userId) && isWorkgroupUpdate()
        && changesOnly(['name', 'locale', 'notificationsEnabled', 'pushTokens'])
        && isRequiredText('name') && isList('pushTokens', 50)
        && getField('locale') in ['it', 'en', 'fr', 'de', 'es', 'ru', 'nl'];

      // Receipts. A resent mutation would update its receipt, so the whole batch is refused.
      match /mutations/{mutationId} {
        allow get: if isCaller(userId) && isActive();
        allow create: if isCaller(userId) && isActive()
          && request.resource.data.keys().hasOnly(['appliedAt', 'expiresAt']);
      }
    }

    match /tombstones/{tombstoneId} {
      allow read: if isWorkgroupRecord();
    }

    match /boards/{boardId} {
      function isValidBoard() {
        return isAdmin(request.resource.data.workgroupId) && isRequiredText('name')
          && isList('columns', 20) && getField('columns').size() > 0;
      }

      allow read: if isWorkgroupRecord();
      allow create: if isWorkgroupCreate() && createsOnly(['name', 'columns']) && isValidBoard();
      allow update: if isWorkgroupUpdate() && changesOnly(['name', 'columns']) && isValidBoard();
      allow delete: if isAlreadyDeleted() || isAdmin(resource.data.workgroupId);

      match /cards/{cardId} {
        function getCardFields() {
          return ['columnId', 'order', 'title', 'contactId', 'boatId', 'ownerUserId', 'priority',
            'deadline', 'valueEur'];
        }

        function hasValidPosition() {
          return isRequiredText('columnId') && getField('order') is number;
        }

        function isValidCard() {
          return hasValidPosition() && isRequiredText('title') && isAmount('valueEur')
            && isText('deadline', 10) && getField('priority') in ['low', 'normal', 'high']
            && isActiveColleague(getField('ownerUserId'));
        }

        allow create: if isWorkgroupCreate() && createsOnly(getCardFields().concat(['boardId']))
          && isValidCard() && getField('boardId') == boardId
          && isMember(get(/databases/$(database)/documents/boards/$(boardId)).data.workgroupId);
        // Any member moves a card; only its owner edits it.
        allow update: if isWorkgroupUpdate() && changesOnly(['columnId', 'order'])
          && hasValidPosition();
        allow update: if isWorkgroupUpdate() && isCaller(resource.data.ownerUserId)
          && changesOnly(getCardFields()) && isValidCard();
        allow delete: if isAlreadyDeleted()
          || (isWorkgroupRecord() && isCaller(resource.data.ownerUserId));
      }
    }

    match /{boardPath=**}/cards/{cardId} {
      allow read: if isWorkgroupRecord();
    }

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

    match /boats/{boatId} {
      function getBoatFields() {
        return ['make', 'model', 'name', 'type', 'condition', 'year', 'lengthM', 'beamM', 'draftM',
          'displacementKg', 'fuelL', 'waterL', 'engines', 'fuel', 'berths', 'priceEur',
          'isPriceOnRequest', 'vatStatus', 'status', 'location', 'description', 'specs', 'photos',
          'ownerContactId', 'sharedToMarketplace'];
      }

      function hasValidMaps() {
        let boat = request.resource.data;
        return isMap('specs') && (getField('specs') == null || boat.specs.size() <= 100)
          && isMap('location') && isMap('description');
      }

      function isValidBoat() {
        return (isRequiredText('make') || isRequiredText('model')) && isAmount('priceEur')
          && isAmount('lengthM') && isList('photos', 30) && hasValidMaps()
          && request.resource.data.get('sharedToMarketplace', false) is bool
          && getField('status') in ['draft', 'available', 'under_offer', 'sold'];
      }

      allow read: if isWorkgroupRecord();
      allow read: if isActive() && resource.data.sharedToMarketplace == true
        && resource.data.status in ['available', 'under_offer'];
      allow create: if isWorkgroupCreate() && createsOnly(getBoatFields().concat(['listerUserId']))
        && isValidBoat() && isCaller(getField('listerUserId'));
      allow update: if isWorkgroupUpdate() && changesOnly(getBoatFields()) && isValidBoat();
      allow delete: if isAlreadyDeleted() || isAdmin(resource.data.workgroupId)
        || (isWorkgroupRecord() && isCaller(resource.data.listerUserId));
    }

    // Only the server writes a conversation. No rule admits a client to messageIndex or
    // conversationLists.
    match /conversations/{conversationId} {
      allow read: if isActive() && request.auth.uid in resource.data.memberIds;

      match /messages/{messageId} {
        function isConversationMember() {
          return isActive() && request.auth.uid
            in get(/databases/$(database)/documents/conversations/$(conversationId)).data.memberIds;
        }

        function isValidAttachment(attachment) {
          return attachment.keys().hasOnly(['url', 'type', 'name', 'sizeBytes'])
            && attachment.url.matches('https?://.+') && attachment.url.size() <= 2000
            && attachment.type.matches('image(/[a-z]{1,10})?|(application/)?pdf')
            && attachment.get('name', '') is string && attachment.get('name', '').size() <= 255
            && attachment.get('sizeBytes', 0) <= 20 * 1024 * 1024;
        }

        function hasValidContent() {
          return isText('text', 4000) && (getField('attachment') == null
            ? getField('text').size() > 0
            : isValidAttachment(getField('attachment')));
        }

        function addsOnlyCallerToReadBy() {
          let readerIds = resource.data.get('readBy', []);
          return isUnchanged('readBy') || (!(request.auth.uid in readerIds)
            && getField('readBy') == readerIds.concat([request.auth.uid]));
        }

        allow read: if isConversationMember();
        allow create: if isConversationMember() && isCaller(getField('senderId'))
          && request.resource.data.keys()
            .hasOnly(['id', 'conversationId', 'senderId', 'text', 'attachment', 'sentAt', 'readBy'])
          && messageId.matches('[A-Za-z0-9_-]{1,100}') && getField('id') in [null, messageId]
          && getField('conversationId') in [null, conversationId]
          && getField('sentAt') == request.time
          && getField('readBy') in [null, [], [request.auth.uid]]
          && hasValidContent();
        allow update: if isConversationMember() && changesOnly(['readBy'])
          && isUnchanged('updatedAt') && addsOnlyCallerToReadBy();
        allow update: if isConversationMember() && isCaller(resource.data.senderId)
          && changesOnly(['text']) && isUnchanged('updatedAt') && hasValidContent();
      }
    }

    // The app listens for progress before the server has created the report.
    match /imports/{reportId} {
      allow get: if resource == null && isActive();
      allow read: if isWorkgroupRecord() && isCaller(resource.data.userId);
    }

    match /priceLists/{priceListId} {
      function getPriceListFields() {
        return ['shipyard', 'model', 'basePriceEur', 'currency', 'validFrom', 'validUntil',
          'optionals'];
      }

      function isValidPriceList() {
        return isAdmin(request.resource.data.workgroupId)
          && isRequiredText('shipyard') && isRequiredText('model')
          && getField('basePriceEur') is number && isAmount('basePriceEur')
          && isText('currency', 3) && isText('validFrom', 10) && isText('validUntil', 10)
          && isList('optionals', 500);
      }

      allow read: if isWorkgroupRecord();
      allow create: if isWorkgroupCreate() && createsOnly(getPriceListFields())
        && isValidPriceList();
      allow update: if isWorkgroupUpdate() && changesOnly(getPriceListFields())
        && isValidPriceList();
      allow delete: if isAlreadyDeleted() || isAdmin(resource.data.workgroupId);
    }

    match /quotes/{quoteId} {
      function getQuoteFields() {
        return ['ownerUserId', 'status', 'contactId', 'contactName', 'priceListId', 'shipyard',
          'model', 'basePriceEur', 'optionals', 'selectedOptionals', 'customLines', 'discountPct',
          'vatPct', 'totalEur', 'lang', 'issueDate'];
      }

      function isNumberUpTo(value, maximum) {
        return value is number && value >= 0 && value <= maximum;
      }

      function isValidQuote() {
        let quote = request.resource.data;
        return isRequiredText('contactId') && isRequiredText('priceListId')
          && isText('contactName', 200) && isText('shipyard', 200) && isText('model', 200)
          && quote.optionals is list && quote.optionals.size() <= 500
          && isList('selectedOptionals', 500) && isList('customLines', 50)
          && isNumberUpTo(quote.basePriceEur, 1000000000) && isAmount('totalEur')
          && isNumberUpTo(quote.discountPct, 50) && isNumberUpTo(quote.vatPct, 30)
          && quote.issueDate.matches('[0-9]{4}-[0-9]{2}-[0-9]{2}')
          && quote.lang in ['it', 'en', 'fr', 'de', 'es', 'ru', 'nl']
          && quote.status in ['draft', 'sent', 'accepted', 'rejected'];
      }

      // The client has seen a quote that is no longer a draft, so its content is final.
      function isValidQuoteChange() {
        return resource.data.status == 'draft'
          ? changesOnly(getQuoteFields()) && isValidQuote()
          : changesOnly(['status', 'ownerUserId'])
            && getField('status') in ['sent', 'accepted', 'rejected'];
      }

      allow read: if isWorkgroupRecord();
      allow create: if isWorkgroupCreate() && createsOnly(getQuoteFields()) && isValidQuote()
        && isCaller(getField('ownerUserId'));
      allow update: if isWorkgroupUpdate() && isCaller(resource.data.ownerUserId)
        && isValidQuoteChange() && isActiveColleague(getField('ownerUserId'));
      allow delete: if isAlreadyDeleted()
        || (isWorkgroupRecord() && isCaller(resource.data.ownerUserId));
    }

    // Publishing. Only the server writes these collections. No rule admits a client to
    // portalCredentials, portalUploads, apiKeyHashes, websiteVisitors or websiteRequests.

    match /channels/{channelId} {
      allow read: if isWorkgroupRecord();
    }

    match /listings/{listingId} {
      allow read: if isWorkgroupRecord();
    }

    match /boatInterest/{interestId} {
      allow read: if isWorkgroupRecord();
    }

    match /apiKeys/{apiKeyId} {
      allow read: if isAdmin(resource.data.workgroupId);
    }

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
  }
}
