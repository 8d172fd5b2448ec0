import { isDeepStrictEqual } from 'node:util';
import { GrpcStatus } from 'firebase-admin/firestore';

const MAX_PASS_COUNT = 20;
const CONFLICT_CODES = [GrpcStatus.FAILED_PRECONDITION, GrpcStatus.NOT_FOUND, GrpcStatus.ABORTED];

function isStale({ snapshot, fields }) {
  return Object.entries(fields).some(
    ([name, value]) => !isDeepStrictEqual(snapshot.get(name), value),
  );
}

async function updateIfUnchanged({ snapshot, fields }) {
  try {
    await snapshot.ref.update(fields, { lastUpdateTime: snapshot.updateTime });
  } catch (error) {
    if (!CONFLICT_CODES.includes(error.code)) throw error;
  }
}

/**
 * Brings derived fields into line with their sources, without locks.
 *
 * `readTargets()` reads the sources and returns `[{ snapshot, fields }]`: documents and the values
 * that they should have. Passes repeat until one finds nothing to write, so a run that wrote from
 * outdated sources corrects itself, whatever the order in which triggers arrive.
 */
export async function reconcileDocuments(readTargets) {
  for (let passCount = 0; passCount < MAX_PASS_COUNT; passCount += 1) {
    const staleTargets = (await readTargets()).filter(isStale);
    if (staleTargets.length === 0) return;
    await Promise.all(staleTargets.map(updateIfUnchanged));
  }
  throw new Error(`Derived fields still differ from their sources after ${MAX_PASS_COUNT} passes`);
}
