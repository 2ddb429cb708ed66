import { z } from 'zod';
import deployedFunctions from '../../dev/functions';
import { COLLECTION_NAMES } from '../../src/domain/cachedCollections';

const triggers = Object.entries(deployedFunctions).flatMap(([name, { __endpoint }]) =>
  __endpoint.eventTrigger ? [{ name, ...__endpoint.eventTrigger }] : [],
);

it('retries every trigger', () => {
  expect(triggers.filter(trigger => !trigger.retry).map(trigger => trigger.name)).toEqual([]);
});

it('has a deletion trigger for every cached collection whose records can be deleted', () => {
  const deletionPatterns = triggers
    .filter(trigger => trigger.eventType.endsWith('.deleted'))
    .map(trigger => z.string().parse(trigger.eventFilterPathPatterns?.document));
  const coveredCollections = deletionPatterns.map(pattern => pattern.split('/').at(-2));

  expect(COLLECTION_NAMES.filter(name => !coveredCollections.includes(name))).toEqual([
    'workgroups',
    'users',
  ]);
});
