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
