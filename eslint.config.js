import expoConfig from "eslint-config-expo/flat.js";
import { defineConfig } from "eslint/config";

const DEVELOPMENT_MODULES = ["@/dev/**", "@/tests/**", "@/benchmarks/**"];
const SERVER_MODULES = ["@/apps/**"];
const SCREEN_MODULES = ["@/app/**"];
const REACT_MODULES = [
  ...SCREEN_MODULES,
  "@/packages/components/**",
  "@/packages/hooks/**",
  "/react",
  "/react-native*",
  "/expo*",
];
const PLATFORM_MODULES = ["@/packages/platform/**"];
const CLIENT_MODULES = [...REACT_MODULES, ...PLATFORM_MODULES, "@/packages/lib/**"];

/** Forbids `files` to import `modules` or development code; `typeOnlyModules` stay importable as types. */
function restrictImports(files, modules, typeOnlyModules) {
  const patterns = [
    { group: [...modules, ...DEVELOPMENT_MODULES], message: "See the import rules in docs/architecture.md." },
    { group: ["../../*"], message: "Import from another directory through the @/ alias." },
    ...(typeOnlyModules ? [{ group: typeOnlyModules, allowTypeImports: true }] : []),
  ];
  return {
    files,
    ignores: ["**/*.test.ts"],
    rules: { "@typescript-eslint/no-restricted-imports": ["error", { patterns }] },
  };
}

export default defineConfig([
  { ignores: ["dist/", "**/.expo/", "test-results/", "playwright-report/"] },
  expoConfig,
  {
    files: ["**/*.{ts,tsx}"],
    rules: {
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/consistent-type-imports": "error",
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "max-lines": ["error", 300],
      // tsc reports the same errors without parsing every dependency again.
      "import/namespace": "off",
      "import/default": "off",
      "import/no-unresolved": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  { files: ["**/*.cjs"], languageOptions: { globals: { __dirname: "readonly" } } },
  { files: ["{app,apps,packages}/**"], rules: { "no-console": "error" } },
  restrictImports(["index.ts", "app/**/*.{ts,tsx}"], SERVER_MODULES),
  restrictImports(
    ["packages/{components,hooks,platform}/**/*.{ts,tsx}"],
    [...SERVER_MODULES, ...SCREEN_MODULES],
  ),
  restrictImports(["packages/lib/**/*.ts"], [...SERVER_MODULES, ...REACT_MODULES], PLATFORM_MODULES),
  restrictImports(["packages/contract/**/*.ts"], [...SERVER_MODULES, ...CLIENT_MODULES]),
  restrictImports(["apps/server/**/*.ts"], CLIENT_MODULES),
]);
