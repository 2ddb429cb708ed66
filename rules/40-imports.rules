    // The app listens for progress before the server has created the report.
    match /imports/{reportId} {
      allow get: if resource == null && isActive();
      allow read: if isWorkgroupRecord() && isCaller(resource.data.userId);
    }
