import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const BARREL_IMPORTS = [
  { name: 'date-fns', message: "Import 'date-fns/<function>'." },
  { name: 'date-fns/locale', message: "Import 'date-fns/locale/<code>'." },
  { name: 'lucide-react-native', message: "Import 'lucide-react-native/icons/<name>'." },
  { name: 'lucide-react-native/icons', message: "Import 'lucide-react-native/icons/<name>'." },
].map(restriction => ({ ...restriction, allowTypeImports: true }));

const NON_TEXT_ELEMENT = 'JSXElement[openingElement.name.name!=/Text$/]';

/** Forbids the barrels, and imports from `directories`, dev/ and __tests__/, in `files`. */
function restrictImports(files, directories, extraPatterns = []) {
  const directoryNames = [...directories, 'dev', '__tests__'];
  const directionPattern = {
    regex: `^(\\.\\.?/)+(src/)?(${directoryNames.join('|')})(/|$)`,
    message:
      'Imports run one way: screens → components and hooks → data → domain; functions → domain. Nothing shipped imports dev/.',
  };
  const options = { paths: BARREL_IMPORTS, patterns: [directionPattern, ...extraPatterns] };
  return { files, rules: { '@typescript-eslint/no-restricted-imports': ['error', options] } };
}

export default defineConfig(
  globalIgnores(['android/', 'ios/', 'build/', '.dev/', 'coverage/', 'functions/lib/']),
  js.configs.recommended,
  typescript.configs.recommended,
  reactHooks.configs.flat.recommended,
  {
    languageOptions: { globals: globals.node, parserOptions: { ecmaFeatures: { jsx: true } } },
    rules: {
      eqeqeq: 'error',
      'max-lines': ['error', 300],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['*.config.js', '__tests__/**/*.js'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['src/**/*.tsx'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: `${NON_TEXT_ELEMENT} > JSXText[value=/\\S/], ${NON_TEXT_ELEMENT} > JSXExpressionContainer > Literal`,
          message: 'A string outside a Text throws on a phone, although the preview renders it.',
        },
      ],
    },
  },
  { files: ['src/i18n/resources/**'], rules: { 'max-lines': 'off' } },
  { files: ['__tests__/**'], languageOptions: { globals: globals.jest } },
  restrictImports(['index.js', 'App.tsx', 'src/**'], ['functions']),
  restrictImports(
    ['src/components/**', 'src/hooks/**', 'src/context/**'],
    ['functions', 'screens'],
  ),
  restrictImports(
    ['src/{data,platform,exports,i18n,theme}/**'],
    ['functions', 'screens', 'components', 'hooks', 'navigation', 'context'],
  ),
  restrictImports(['functions/**'], ['\\.\\./src']),
  restrictImports(
    ['domain/**'],
    ['src', 'functions'],
    [{ regex: '^@?(react|firebase)', message: 'domain/ imports neither React nor Firebase.' }],
  ),
);
