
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
