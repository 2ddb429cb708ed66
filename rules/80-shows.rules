
    match /shows/{showId} {
      allow read: if isWorkgroupRecord();
    }

    match /showVisits/{showVisitId} {
      allow read: if isWorkgroupRecord();
    }
