import { z } from 'zod';
import { adminFirestore } from './adminFirestore';
import { HOST, PORTS, PROJECT_ID } from './config';

const triggerSchema = z.object({
  id: z.string(),
  eventTrigger: z
    .object({ eventType: z.string(), eventFilterPathPatterns: z.object({ document: z.string() }) })
    .optional(),
});
const backendListSchema = z.object({
  backends: z.array(z.object({ functionTriggers: z.array(triggerSchema) })),
});

/** Resolves once every trigger queued so far has run: the emulator runs them in order. */
export async function waitForTriggers(): Promise<void> {
  const sentinel = await adminFirestore
    .collection('boards/sentinel/cards')
    .add({ workgroupId: 'sentinel' });
  await sentinel.delete();
  const tombstone = adminFirestore.doc(`tombstones/sentinel_cards_${sentinel.id}`);
  while (!(await tombstone.get()).exists) await new Promise(resolve => setTimeout(resolve, 50));
}

/**
 * Registers each trigger again, with `pathPrefix` before its collection name. The hub's disableBackgroundTriggers would still
 * post every event to the CLI, once more for each time it has been called.
 */
async function registerTriggers(pathPrefix: string): Promise<void> {
  const response = await fetch(`http://${HOST}:${PORTS.functions}/backends`);
  const { backends } = backendListSchema.parse(await response.json());
  for (const { id, eventTrigger } of backends.flatMap(backend => backend.functionTriggers)) {
    if (!eventTrigger) continue;
    const {
      eventType,
      eventFilterPathPatterns: { document },
    } = eventTrigger;
    await fetch(
      `http://${HOST}:${PORTS.firestore}/emulator/v1/projects/${PROJECT_ID}/eventarcTrigger?eventarcTriggerId=${id}-0`,
      {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify({
          eventType,
          database: '(default)',
          namespace: '(default)',
          document: { value: pathPrefix + document, matchType: 'PATH_PATTERN' },
        }),
      },
    );
  }
}

/** Runs bulk writes without their triggers. */
export async function runWithoutTriggers(writeData: () => Promise<unknown>): Promise<void> {
  await registerTriggers('unused');
  await writeData();
  await registerTriggers('');
  await waitForTriggers();
}
