import { spawnSync } from 'node:child_process';

import { ROOT_DIRECTORY } from '../../dev/runExpo';

/** ESLint loads its configuration with a dynamic import, which Jest does not run in-process. */
const LINT_SCRIPT = `
  const eslint = new (require('eslint').ESLint)();
  const lint = ([filePath, code]) => eslint.lintText(code, { filePath });
  Promise.all(JSON.parse(process.argv[1]).map(lint)).then((results) =>
    console.log(JSON.stringify(results.map(([{ messages }]) => messages.map((m) => m.ruleId)))));
`;

const PATHS = 'import/no-restricted-paths';
const IMPORTS = 'no-restricted-imports';
const SYNTAX = 'no-restricted-syntax';
const PROPERTIES = 'no-restricted-properties';
const LITERAL = 'i18next/no-literal-string';

const CASES = [
  ['src/training/a.js', "import '../store/createAppStore';", [PATHS]],
  ['src/store/a.js', "import '../training/weights';", []],
  ['src/store/a.js', "import '../services/clock';", [PATHS]],
  ['src/store/a.js', "import '../../dev/runExpo';", [PATHS]],
  ['src/screens/today/A.js', "import '../history/HistoryScreen';", [PATHS]],
  ['dev/a.js', "import '../test/support/createFakeStorage';", [PATHS]],
  ['src/training/a.js', "import 'react-native';", [IMPORTS]],
  ['src/components/A.js', "import 'expo-haptics';", [IMPORTS]],
  ['src/utils/a.js', "import 'date-fns';", [IMPORTS]],
  ['src/utils/a.js', '[].toSorted();', [PROPERTIES]],
  ['src/utils/a.js', 'new Intl.PluralRules();', [PROPERTIES]],
  ['src/utils/a.js', "new Date('11 Jan 2027');", [SYNTAX]],
  ['src/utils/a.js', "new Date('2027-01-11T18:00:00Z');", []],
  ['src/components/A.js', 'export const a = __DEV__;', [SYNTAX]],
  ['src/components/A.js', "export const a = (os) => os === 'web';", [SYNTAX]],
  ['src/components/A.js', 'export const Row = ({ B }) => <B>Start</B>;', [LITERAL]],
  ['src/components/A.js', 'export const Row = ({ B }) => <B label="Start" />;', [LITERAL]],
  ['src/components/A.js', "export const Row = ({ B, t }) => <B role='tab'>{t('a.b')} × 3</B>;", []],
];

const { stdout } = spawnSync(process.execPath, ['-e', LINT_SCRIPT, JSON.stringify(CASES)], {
  cwd: ROOT_DIRECTORY,
  encoding: 'utf8',
});
const ruleIdsByCase = JSON.parse(stdout);

test.each(CASES.map((lintCase, index) => [...lintCase, ruleIdsByCase[index]]))(
  'in %s, `%s` reports %j',
  (_filePath, _code, expectedRuleIds, ruleIds) => {
    expect(ruleIds).toEqual(expectedRuleIds);
  },
);
