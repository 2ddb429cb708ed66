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
