import { readFileSync } from 'node:fs';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, getDoc, getDocs, runTransaction, setLogLevel } from 'firebase/firestore';
import { resolveProjectPath } from '../../../dev/backend/paths';
import { buildFirestoreQuery } from '../../../src/data/store/firestoreQuery';
import { createMalformedVariants, getTableWrites, MEMBERS, toSet } from './documents';

function commitWrites(firestore, writes) {
  return runTransaction(firestore, async transaction => {
    for (const { collection, id, data } of writes.flat()) {
      const reference = doc(firestore, collection, id);
      if (data) transaction.set(reference, data);
      else transaction.delete(reference);
    }
  });
}

/** Resolves with false on `permission-denied`, and rejects on any other error. */
async function isAllowed(request) {
  try {
    await request;
    return true;
  } catch (error) {
    if (error.code === 'permission-denied') return false;
    throw error;
  }
}

/** Gives the calling test file a project of its own, which holds `MEMBERS` and nothing else. */
export function setUpRules(projectName) {
  const clients = new Map();
  let environment;

  function getFirestore(userId) {
    if (!clients.has(userId)) {
      const context =
        userId === 'signedOut'
          ? environment.unauthenticatedContext()
          : environment.authenticatedContext(userId);
      clients.set(userId, context.firestore());
    }
    return clients.get(userId);
  }

  /** Commits `writes` without the rules, as a callable does. */
  function seed(...writes) {
    return environment.withSecurityRulesDisabled(context =>
      commitWrites(context.firestore(), writes),
    );
  }

  async function seedTable(table) {
    await seed(getTableWrites(table));
    return table;
  }

  function canWrite(userId, ...writes) {
    return isAllowed(commitWrites(getFirestore(userId), writes));
  }

  async function runQuery(userId, spec) {
    const snapshot = await getDocs(buildFirestoreQuery(getFirestore(userId), spec));
    return snapshot.docs.map(document => document.id);
  }

  /** Names each variant of `document`, malformed or with an extra field, that the rules accept. */
  async function findAcceptedMalformations(userId, collection, document, otherWrites = []) {
    const acceptedNames = [];
    const variants = createMalformedVariants(document);
    for (const [name, data] of [...variants, ['with an extra field', { ...document, extra: 1 }]]) {
      if (await canWrite(userId, { collection, id: document.id, data }, otherWrites)) {
        acceptedNames.push(name);
      }
    }
    if (!(await canWrite(userId, toSet(collection, document), otherWrites))) {
      throw new Error(`The rules deny the unmodified ${collection} document ${document.id}`);
    }
    return acceptedNames;
  }

  beforeAll(async () => {
    // The SDK logs each denial.
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      projectId: `demo-rules-${projectName}`,
      firestore: { rules: readFileSync(resolveProjectPath('firestore.rules'), 'utf8') },
    });
    await environment.clearFirestore();
    await seed(Object.values(MEMBERS).map(member => toSet('members', member)));
  });

  afterAll(() => environment.cleanup());

  return {
    seed,
    seedTable,
    canWrite,
    runQuery,
    findAcceptedMalformations,
    canGet: (userId, collection, id) =>
      isAllowed(getDoc(doc(getFirestore(userId), collection, id))),
    canList: (userId, collection, ...filters) =>
      isAllowed(runQuery(userId, { collection, filters })),
  };
}
