import { EN_CATALOGUE } from './en/index.js';
import { ES_CATALOGUE } from './es/index.js';
import { getErrorMessage, i18n } from './index.js';

/** Returns one `path: placeholders` line for each text of a catalogue. */
function listTexts(node, path = '') {
  if (typeof node === 'string') {
    const placeholders = (node.match(/{{\w+/g) ?? []).filter((name) => name !== '{{count');
    return [`${path}: ${[...new Set(placeholders)].sort()}`];
  }
  return Object.entries(node).flatMap(([key, child]) => listTexts(child, `${path}.${key}`));
}

beforeEach(() => i18n.changeLanguage('en'));

test('Spanish and English have the same keys and placeholders', () => {
  expect(listTexts(ES_CATALOGUE).sort()).toEqual(listTexts(EN_CATALOGUE).sort());
});

test("finds a refusal's text in any namespace and fills in its details", () => {
  const error = { reason: 'code-wrong', details: { remainingAttemptCount: 2 } };

  expect(getErrorMessage(error)).toBe("That code isn't right. Tries left: 2.");
});

test('gives the general text for an unknown reason', () => {
  expect(getErrorMessage({ reason: 'unknown' })).toBe(EN_CATALOGUE.common.errors['server-error']);
});

test.each(['$t(actions.save)', '{{startLabel}}', '<b>"Ronda" & $&</b>'])(
  "keeps a rider's text %s as typed",
  (text) => {
    expect(i18n.t('notifications:reminder', { time: text, startLabel: 'Coín' })).toBe(
      `Leaves at ${text} from Coín. Fill up before you go.`,
    );
  },
);

test("prefers the common text to another feature's", () => {
  expect(getErrorMessage({ reason: 'network' }, 'organiser')).toBe(
    EN_CATALOGUE.common.errors.network,
  );
});
