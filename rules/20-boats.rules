
    match /boats/{boatId} {
      function getBoatFields() {
        return ['make', 'model', 'name', 'type', 'condition', 'year', 'lengthM', 'beamM', 'draftM',
          'displacementKg', 'fuelL', 'waterL', 'engines', 'fuel', 'berths', 'priceEur',
          'isPriceOnRequest', 'vatStatus', 'status', 'location', 'description', 'specs', 'photos',
          'ownerContactId', 'sharedToMarketplace'];
      }

      function isValidBoat() {
        return (isRequiredText('make') || isRequiredText('model')) && isAmount('priceEur')
          && isAmount('lengthM') && isList('photos', 30) && isMap('specs')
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
