import { readFileSync } from 'node:fs';
import { fetchIndexUsage } from './emulatorRequests.js';

/** The emulator reports an equality like an ascending sort, so sorted fields are told by name. */
const SORTED_FIELD_PATTERN = /^at$|At$|Count$/;

const formatField = ({ fieldPath, order, arrayConfig }) => `${fieldPath} ${order ?? arrayConfig}`;

/** The order of the equality fields, which precede the last field, is irrelevant. */
function formatIndex({ collectionGroup, queryScope, fields }) {
  const equalityFields = fields.slice(0, -1).map(formatField).sort();
  return `${queryScope} ${collectionGroup}: ${[...equalityFields, formatField(fields.at(-1))].join(', ')}`;
}

function getDeclaredIndexes({ indexes, fieldOverrides }) {
  const singleFieldIndexes = fieldOverrides.flatMap(
    ({ collectionGroup, fieldPath, indexes: modes }) =>
      modes.map(({ queryScope, ...mode }) => ({
        collectionGroup,
        queryScope,
        fields: [{ fieldPath, ...mode }],
      })),
  );
  return [...indexes, ...singleFieldIndexes];
}

/** Equalities need only single-field indexes, which are automatic within one collection. */
function getRequiredIndexes({ index: { name, queryScope, fields: reportedFields } }) {
  const [, collectionGroup] = /collectionGroups\/([^/]+)/.exec(name);
  const fields = reportedFields.filter(({ fieldPath }) => fieldPath !== '__name__');
  const isSorted = ({ fieldPath, order }) =>
    order === 'DESCENDING' || SORTED_FIELD_PATTERN.test(fieldPath);

  if (fields.length > 1 && isSorted(fields.at(-1)))
    return [{ collectionGroup, queryScope, fields }];
  if (queryScope === 'COLLECTION') return [];
  return fields.map((field) => ({ collectionGroup, queryScope, fields: [field] }));
}

/** The emulator runs any query, whereas production refuses one whose index is not declared. */
export async function assertIndexesDeclared(projectId) {
  const configuration = JSON.parse(readFileSync('firestore.indexes.json', 'utf8'));
  const declaredIndexes = getDeclaredIndexes(configuration).map(formatIndex);
  const missingIndexes = (await fetchIndexUsage(projectId))
    .flatMap(getRequiredIndexes)
    .map(formatIndex)
    .filter((index) => !declaredIndexes.includes(index));

  if (missingIndexes.length > 0) {
    throw new Error(`firestore.indexes.json lacks:\n${[...new Set(missingIndexes)].join('\n')}`);
  }
}
