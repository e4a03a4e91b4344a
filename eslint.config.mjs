import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];
const TOOLING_WORKSPACES = ['dev', 'test', 'bench'];

// Metro does not tree-shake, so a barrel import bundles the whole package.
const BARREL_IMPORTS = ['lucide-react-native', 'date-fns'].map((name) => ({
  name,
  message: 'Import the single module.',
  allowTypeImports: true,
}));

function restrictImports(workspace, forbiddenWorkspaces) {
  const names = [...forbiddenWorkspaces, ...TOOLING_WORKSPACES].join('|');
  const pattern = {
    regex: `^(@chamberline/|(\\.\\./)+)(${names})(/|$)`,
    message: `${workspace}/ must not import this workspace.`,
  };
  return {
    files: [`${workspace}/**/*.{ts,tsx}`],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { paths: BARREL_IMPORTS, patterns: [pattern] }],
      'no-restricted-globals': ['error', '__DEV__'],
    },
  };
}

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '**/test-results/', '**/expo-env.d.ts']),
  {
    files: ['{mobile,dev/app,test/app}/**/*.{ts,tsx}'],
    extends: [expoConfig],
    rules: {
      // TypeScript checks these, and understands workspace exports and platform extensions.
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,mts,tsx}'],
    extends: [typescriptEslint.configs.recommended],
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  restrictImports('contract', ['mobile', 'server']),
  restrictImports('server', ['mobile']),
  restrictImports('mobile', ['server']),
);
