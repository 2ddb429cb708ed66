    // Only the server writes a conversation. `messageIndex` has no rule, so no client reads it.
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
