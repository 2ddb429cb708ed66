
    match /berths/{berthId} {
      allow read: if isWorkgroupRecord();
    }

    match /networkOffers/{networkOfferId} {
      allow read: if isWorkgroupRecord();
    }
