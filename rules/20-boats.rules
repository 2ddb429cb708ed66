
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
