
    match /priceLists/{priceListId} {
      allow read: if isWorkgroupRecord();
    }

    match /quotes/{quoteId} {
      allow read: if isWorkgroupRecord();
    }
