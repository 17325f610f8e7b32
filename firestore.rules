rules_version = '2';

// Clients write only their own documents; everything else goes through a callable.
// A path without a matching `allow` is denied, and so is a condition that raises an error, such as
// reading a missing field or document. Ranges repeat domain/limits.ts and domain/scoring.ts.
service cloud.firestore {
  match /databases/{database}/documents {

    // Access

    function getPath(collection, id) {
      return /databases/$(database)/documents/$(collection)/$(id);
    }

    function getMember() {
      return get(getPath('members', request.auth.uid)).data;
    }

    function getSession(sessionId) {
      return get(getPath('sessions', sessionId)).data;
    }

    function isCaller(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    function isMember() {
      return request.auth != null && exists(getPath('members', request.auth.uid));
    }

    function isMemberOf(companyId) {
      return request.auth != null && getMember().companyId == companyId;
    }

    function isChiefOrOwner() {
      return getMember().role in ['chief', 'owner'];
    }

    function isParticipant(session) {
      return request.auth.uid in session.participantIds;
    }

    // Lets a listener or a transaction observe that a document does not exist.
    function isMissingForMember() {
      return resource == null && isMember();
    }

    function isOwnCompositeId(id) {
      return isCaller(id.split('_')[1]);
    }

    // The SDK resends a commit whose acknowledgement was lost.
    function isIdenticalRewrite() {
      return resource != null && request.resource.data == resource.data;
    }

    function areFieldsUnchanged(fields) {
      return resource == null
        || !request.resource.data.diff(resource.data).affectedKeys().hasAny(fields);
    }

    function isOwnedByCaller(data, id) {
      return isCaller(data.createdBy)
        && isMemberOf(data.companyId)
        && data.id == id
        && areFieldsUnchanged(['companyId', 'createdBy']);
    }

    // Field types

    // Excludes `_`, which separates the parts of score, participant and pack code ids.
    function isId(value) {
      return value.matches('[A-Za-z0-9-]{1,64}');
    }

    // Counts code points, as the form schemas do: `size()` alone counts an emoji twice.
    function isText(value, minLength, maxLength) {
      let length = value.replace('[^\\x{0}-\\x{FFFF}]', '_').size();
      return length >= minLength && length <= maxLength;
    }

    function isInteger(value, min, max) {
      return value is int && value >= min && value <= max;
    }

    function isUniqueList(value) {
      return value is list && value.toSet().size() == value.size();
    }

    function isSubset(value, allowedItems) {
      return isUniqueList(value) && value.hasOnly(allowedItems);
    }

    // Rules have no loops, so the items are matched as the lines of one string. Splitting it again
    // rejects an item that is not a string or that contains a line break.
    function isStringList(value, maxCount, itemPattern) {
      return value == [] || (
        isUniqueList(value)
        && value.size() <= maxCount
        && value.join('\n').matches(itemPattern + '(\n' + itemPattern + ')*')
        && value.join('\n').split('\n') == value
      );
    }

    function parseDate(value) {
      return timestamp.date(int(value[0:4]), int(value[5:7]), int(value[8:10]));
    }

    function isCalendarDate(value) {
      return value.matches('[0-9]{4}-[0-9]{2}-[0-9]{2}') && parseDate(value) is timestamp;
    }

    function isCountryCode(value) {
      return value.matches('[A-Z]{2}');
    }

    function isProcess(value) {
      return value in ['washed', 'natural', 'honey', 'anaerobic', 'other'];
    }

    function hasValidUpdatedAt(data) {
      return data.updatedAt is int
        && data.updatedAt >= (resource == null ? 0 : resource.data.updatedAt);
    }

    function hasValidTimestamps(data) {
      return data.createdAt is int && data.createdAt >= 0 && hasValidUpdatedAt(data);
    }

    // Team

    match /companies/{companyId} {
      allow get: if isMemberOf(companyId);
    }

    match /members/{userId} {
      allow get: if isCaller(userId);
      allow read: if isMemberOf(resource.data.companyId);
      allow update: if isCaller(userId)
        && request.resource.data.diff(resource.data).affectedKeys().hasOnly(['displayName'])
        && isText(request.resource.data.displayName, 1, 60);
    }

    match /invites/{inviteId} {
      allow read: if isMemberOf(resource.data.companyId);
    }

    match /inviteCodes/{code} {
      allow read: if isMemberOf(resource.data.companyId) && getMember().role == 'owner';
    }

    // Beans and packs

    match /beans/{beanId} {
      function isValidBean(bean) {
        return bean.keys().hasOnly([
            'id', 'companyId', 'createdBy', 'createdAt', 'updatedAt', 'name', 'originCountry',
            'region', 'lot', 'process', 'roastProfile', 'grindProfile', 'notes', 'archived'
          ])
          && isId(bean.id)
          && hasValidTimestamps(bean)
          && isText(bean.name, 1, 80)
          && isCountryCode(bean.originCountry)
          && isText(bean.region, 0, 120)
          && isText(bean.lot, 0, 120)
          && isProcess(bean.process)
          && bean.roastProfile in ['light', 'medium-light', 'medium', 'medium-dark', 'dark']
          && isText(bean.grindProfile, 0, 120)
          && isText(bean.notes, 0, 2000)
          && bean.archived is bool;
      }

      allow get: if isMissingForMember();
      allow read: if isMemberOf(resource.data.companyId);
      allow create, update: if isOwnedByCaller(request.resource.data, beanId)
        && isValidBean(request.resource.data);
    }

    function getPackCodeId(pack) {
      return pack.beanId + '_' + pack.packCode.toUtf8().toHexString();
    }

    match /packs/{packId} {
      // Trimmed and upper-cased. `upper()` is ASCII-only, so a pattern covers Cyrillic too.
      function isNormalizedPackCode(value) {
        return isText(value, 1, 30)
          && value.matches('[^\\sa-zа-яё]([^a-zа-яё]*[^\\sa-zа-яё])?');
      }

      function isValidPack(pack) {
        return pack.keys().hasOnly([
            'id', 'companyId', 'createdBy', 'createdAt', 'updatedAt', 'beanId', 'packCode',
            'roastDate', 'weightG', 'remainingG'
          ])
          && isId(pack.id)
          && isId(pack.beanId)
          && hasValidTimestamps(pack)
          && isNormalizedPackCode(pack.packCode)
          && isCalendarDate(pack.roastDate)
          // UTC+14 is the first time zone to reach a date.
          && parseDate(pack.roastDate) <= request.time + duration.value(14, 'h')
          && isInteger(pack.weightG, 1, 100000)
          && isInteger(pack.remainingG, 0, pack.weightG);
      }

      function holdsOnlyCurrentReservation(pack) {
        return getAfter(getPath('packCodes', getPackCodeId(pack))).data.packId == packId
          && (areFieldsUnchanged(['packCode'])
            || !existsAfter(getPath('packCodes', getPackCodeId(resource.data))));
      }

      allow get: if isMissingForMember();
      allow read: if isMemberOf(resource.data.companyId);
      allow create, update: if isOwnedByCaller(request.resource.data, packId)
        && isValidPack(request.resource.data)
        && areFieldsUnchanged(['beanId'])
        && isMemberOf(get(getPath('beans', request.resource.data.beanId)).data.companyId)
        && holdsOnlyCurrentReservation(request.resource.data);
    }

    match /packCodes/{packCodeId} {
      function getPackAfter(reservation) {
        return getAfter(getPath('packs', reservation.packId)).data;
      }

      function isReservationOf(pack) {
        return request.resource.data == {
          'id': getPackCodeId(pack),
          'companyId': pack.companyId,
          'beanId': pack.beanId,
          'packId': pack.id,
          'createdBy': pack.createdBy
        };
      }

      allow get: if isMissingForMember() || isMemberOf(resource.data.companyId);
      allow create, update: if isOwnedByCaller(request.resource.data, packCodeId)
        && areFieldsUnchanged(['packId'])
        && isReservationOf(getPackAfter(request.resource.data));
      allow delete: if isMissingForMember() || (
        isCaller(resource.data.createdBy)
        && isMemberOf(resource.data.companyId)
        && getPackCodeId(getPackAfter(resource.data)) != packCodeId
      );
    }

    // Defaults, sessions and samples

    function areStandardAttributes(attributes) {
      return isSubset(attributes, [
          'aroma', 'flavor', 'aftertaste', 'acidity', 'body', 'balance', 'sweetness', 'overall'
        ])
        && attributes.hasAll(['aroma', 'acidity', 'body']);
    }

    function isValidSetup(setup) {
      return setup.form in ['standard', 'sca2004', 'cva']
        && isInteger(setup.cupsPerSample, 1, 10)
        && setup.ratioGPer100ml >= 1
        && setup.ratioGPer100ml <= 20
        && isInteger(setup.waterTempC, 80, 100)
        && isText(setup.grindProfile, 0, 120);
    }

    match /defaults/{userId} {
      function areValidDefaults(defaults) {
        return defaults.keys().hasOnly([
            'id', 'userId', 'updatedAt', 'form', 'attributes', 'cupsPerSample', 'ratioGPer100ml',
            'waterTempC', 'grindProfile', 'shareByDefault'
          ])
          && defaults.id == userId
          && defaults.userId == userId
          && hasValidUpdatedAt(defaults)
          && isValidSetup(defaults)
          && areStandardAttributes(defaults.attributes)
          && defaults.shareByDefault is bool;
      }

      allow get: if isCaller(userId);
      allow create, update: if isCaller(userId)
        && isMember()
        && areValidDefaults(request.resource.data);
    }

    function isSampleOf(sample, session) {
      return sample.sessionId == session.id
        && sample.id == session.sampleIds[sample.position]
        && sample.companyId == session.companyId
        && sample.createdBy == session.createdBy
        && sample.sessionDate == session.date
        && sample.concealed == session.concealed
        && sample.viewerIds == (session.concealed ? [session.createdBy] : session.participantIds);
    }

    match /sessions/{sessionId} {
      function hasValidForm(session) {
        return session.form == 'standard'
          ? areStandardAttributes(session.attributes)
          : session.cupsPerSample == 5 && session.attributes == (session.form == 'cva'
            ? ['fragrance', 'aroma', 'flavor', 'aftertaste', 'acidity', 'sweetness', 'mouthfeel',
               'overall']
            : ['aroma', 'flavor', 'aftertaste', 'acidity', 'body', 'balance', 'overall']);
      }

      // A creator who is no longer a chief can still edit and start a draft that is already shared.
      function hasValidParticipants(session) {
        return session.shared == false
          ? session.participantIds == [session.createdBy]
          : session.shared == true
            && isStringList(session.participantIds, 30, '.{1,128}')
            && isParticipant(session)
            && (isChiefOrOwner()
              || (resource != null && areFieldsUnchanged(['shared', 'participantIds'])));
      }

      function hasValidTable(session) {
        let sampleCount = session.sampleIds.size();
        return isStringList(session.sampleIds, 40, '[A-Za-z0-9-]{1,64}')
          && isInteger(session.beanCount, 1, sampleCount)
          && session.concealed == session.blind
          && (session.blind == false
            ? session.sampleCodes == []
            : session.blind == true
              && session.beanCount == sampleCount
              && session.sampleCodes.size() == sampleCount
              && isStringList(session.sampleCodes, 40, '[1-9][0-9]{2}'));
      }

      function isValidSession(session) {
        return session.keys().hasOnly([
            'id', 'companyId', 'createdBy', 'createdAt', 'updatedAt', 'title', 'date', 'status',
            'form', 'attributes', 'cupsPerSample', 'ratioGPer100ml', 'waterTempC', 'grindProfile',
            'shared', 'participantIds', 'sampleIds', 'beanCount', 'blind', 'concealed',
            'sampleCodes', 'meanTotals'
          ])
          && isId(session.id)
          && hasValidTimestamps(session)
          && isText(session.title, 1, 80)
          && isCalendarDate(session.date)
          && session.status in ['draft', 'open']
          && session.meanTotals == {}
          && isValidSetup(session)
          && hasValidForm(session)
          && hasValidParticipants(session)
          && hasValidTable(session)
          // The document access limit rules out reading all 40 samples; each checks itself.
          && isSampleOf(getAfter(getPath('samples', session.sampleIds[0])).data, session);
      }

      allow get: if isMissingForMember();
      allow read: if isMemberOf(resource.data.companyId)
        && (isChiefOrOwner() || isParticipant(resource.data));
      allow create, update: if isOwnedByCaller(request.resource.data, sessionId)
        && (resource == null || resource.data.status == 'draft'
          ? isValidSession(request.resource.data)
          : isIdenticalRewrite());
    }

    match /samples/{sampleId} {
      function isSessionEditable(sessionId) {
        return !exists(getPath('sessions', sessionId)) || getSession(sessionId).status == 'draft';
      }

      function getSessionAfter(sample) {
        return getAfter(getPath('sessions', sample.sessionId)).data;
      }

      function isValidSample(sample) {
        return sample.keys().hasOnly([
            'id', 'companyId', 'createdBy', 'sessionId', 'sessionDate', 'position', 'packId',
            'packCode', 'roastDate', 'beanId', 'beanName', 'originCountry', 'region', 'process',
            'concealed', 'viewerIds'
          ])
          && isInteger(sample.position, 0, 39)
          && isId(sample.packId)
          && isText(sample.packCode, 1, 30)
          && isCalendarDate(sample.roastDate)
          && isId(sample.beanId)
          && isText(sample.beanName, 1, 80)
          && isCountryCode(sample.originCountry)
          && isText(sample.region, 0, 120)
          && isProcess(sample.process)
          && isSampleOf(sample, getSessionAfter(sample));
      }

      allow get: if isMissingForMember();
      allow read: if isMemberOf(resource.data.companyId)
        && (request.auth.uid in resource.data.viewerIds
          || (isChiefOrOwner() && resource.data.concealed == false));
      allow create, update: if isOwnedByCaller(request.resource.data, sampleId)
        && (isIdenticalRewrite() || (
          areFieldsUnchanged(['sessionId', 'concealed'])
          && isSessionEditable(request.resource.data.sessionId)
          && isValidSample(request.resource.data)
        ));
      allow delete: if isMissingForMember() || (
        isCaller(resource.data.createdBy)
        && isMemberOf(resource.data.companyId)
        && isSessionEditable(resource.data.sessionId)
        && !(sampleId in getSessionAfter(resource.data).sampleIds)
      );
    }

    // Participants and scores

    function isOwnSessionEntry(data, session) {
      return isCaller(data.userId)
        && isMemberOf(data.companyId)
        && data.companyId == session.companyId
        && isParticipant(session)
        && hasValidUpdatedAt(data);
    }

    match /participants/{participantId} {
      function isValidParticipant(participant, session) {
        return isOwnSessionEntry(participant, session)
          && session.status != 'draft'
          && participant.keys().hasOnly([
            'id', 'companyId', 'sessionId', 'userId', 'displayName', 'submittedCount', 'updatedAt'
          ])
          && participant.id == participantId
          && participantId == session.id + '_' + participant.userId
          && isText(participant.displayName, 1, 60)
          && isInteger(participant.submittedCount, 0, session.sampleIds.size());
      }

      allow get: if isMissingForMember() && isOwnCompositeId(participantId);
      // A listener can start before a session that was created offline reaches the server.
      allow read: if isMemberOf(resource.data.companyId)
        && (isChiefOrOwner()
          || !exists(getPath('sessions', resource.data.sessionId))
          || isParticipant(getSession(resource.data.sessionId)));
      allow create, update: if
        isValidParticipant(request.resource.data, getSession(request.resource.data.sessionId));
    }

    match /scores/{scoreId} {
      function isQuarterPoint(value) {
        return value >= 0 && value <= 10 && value * 4 == math.floor(value * 4);
      }

      function areQuarterPoints(values) {
        return isQuarterPoint(values[0]) && isQuarterPoint(values[1])
          && isQuarterPoint(values[2]) && isQuarterPoint(values[3])
          && isQuarterPoint(values[4]) && isQuarterPoint(values[5])
          && isQuarterPoint(values[6]) && isQuarterPoint(values[7]);
      }

      function sumValues(values) {
        return values[0] + values[1] + values[2] + values[3]
          + values[4] + values[5] + values[6] + values[7];
      }

      function isCupList(value) {
        return value is list && value.toSet().intersection([0, 1, 2, 3, 4].toSet()).size()
          == value.size();
      }

      function isValidStandardSheet(score, values) {
        return areQuarterPoints(values)
          && score.cups == {}
          && score.defectTypes == []
          && score.total == sumValues(values);
      }

      function isValidSca2004Sheet(score, values, cups) {
        let total = sumValues(values) + 30 - 4 * cups.faulty.size()
          - 2 * cups.nonUniform.concat(cups.unclean).concat(cups.notSweet).concat(cups.tainted).size();
        return areQuarterPoints(values)
          && cups.size() == 5
          && isCupList(cups.nonUniform)
          && isCupList(cups.unclean)
          && isCupList(cups.notSweet)
          // One list, because a cup is tainted or faulty but not both.
          && isCupList(cups.tainted.concat(cups.faulty))
          && score.defectTypes == []
          && score.total == (total < 0 ? 0 : total);
      }

      function isValidCvaSheet(score, values, cups) {
        let total = 0.65625 * sumValues(values) + 52.75
          - 2 * cups.nonUniform.size() - 4 * cups.defective.size();
        return values.hasOnly([1, 2, 3, 4, 5, 6, 7, 8, 9])
          && cups.size() == 2
          && isCupList(cups.nonUniform)
          && isCupList(cups.defective)
          && isSubset(score.defectTypes, ['moldy', 'phenolic', 'potato'])
          && (score.defectTypes == []) == (cups.defective == [])
          && score.total * 4 == math.floor(total * 4 + 0.5);
      }

      function isValidSheet(score) {
        // A sheet has 3 to 8 values; the padding makes indexes 0 to 7 valid.
        let paddedValues = score.values.values().concat([0, 0, 0, 0, 0]);
        return score.form == 'standard' ? isValidStandardSheet(score, paddedValues)
          : score.form == 'sca2004' ? isValidSca2004Sheet(score, paddedValues, score.cups)
          : isValidCvaSheet(score, score.values.values(), score.cups);
      }

      function isValidScore(score, session) {
        return score.keys().hasOnly([
            'id', 'companyId', 'sessionId', 'sampleId', 'userId', 'form', 'values', 'cups',
            'defectTypes', 'descriptors', 'customDescriptors', 'notes', 'submitted', 'total',
            'updatedAt'
          ])
          && score.id == scoreId
          && scoreId == score.sampleId + '_' + score.userId
          && score.sampleId in session.sampleIds
          && score.form == session.form
          && score.values.keys().toSet() == session.attributes.toSet()
          && isValidSheet(score)
          && isStringList(score.descriptors, 12, '.{1,40}')
          && isStringList(score.customDescriptors, 12, '.{1,30}')
          && isText(score.notes, 0, 2000)
          && score.submitted is bool;
      }

      // Another session can list the same sample id, and must not be able to claim the score's id.
      function belongsToSampleSession(score) {
        return score.sessionId
          == (resource == null ? get(getPath('samples', score.sampleId)) : resource).data.sessionId;
      }

      function canWriteScore(score, session) {
        return isOwnSessionEntry(score, session)
          && (session.status == 'open'
            ? isValidScore(score, session) && belongsToSampleSession(score)
            : isIdenticalRewrite());
      }

      function isRevealedToCaller(session) {
        return isParticipant(session) && session.status in ['revealed', 'closed'];
      }

      allow get: if isMissingForMember() && isOwnCompositeId(scoreId);
      allow read: if isMemberOf(resource.data.companyId)
        && (isChiefOrOwner()
          || isCaller(resource.data.userId)
          || (resource.data.submitted == true
            && isRevealedToCaller(getSession(resource.data.sessionId))));
      allow create, update: if
        canWriteScore(request.resource.data, getSession(request.resource.data.sessionId));
    }
  }
}
