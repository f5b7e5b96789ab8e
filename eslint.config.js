const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");

/** Each layer may import only from those after it. */
const LAYERS = [["app"], ["components"], ["hooks"], ["api", "state", "services"], ["utils"], ["constants", "i18n"]];

const getSourcePaths = (directories) => directories.map((directory) => `./src/${directory}`);
const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: getSourcePaths(layer),
  from: getSourcePaths(LAYERS.slice(0, index + 1).flat()),
  // The generated API types are the vocabulary of every layer.
  except: ["./schema.d.ts"],
}));

/** Selects a JSX parent that cannot render text. A phone throws on text in one, while the browser shows it. */
const NON_TEXT_PARENT = ":matches(JSXFragment, JSXElement[openingElement.name.name!=/Text$/])";

module.exports = defineConfig([
  globalIgnores(["**/dist", "**/.expo", "server", "src/api/schema.d.ts", "**/expo-env.d.ts", "test-results"]),
  expoConfig,
  {
    rules: {
      "no-nested-ternary": "error",
      "no-restricted-syntax": [
        "error",
        {
          // JSX drops whitespace only if it has a line break.
          selector: `${NON_TEXT_PARENT} > JSXText[value=/\\S|^ +$/]`,
          message: "Text must be inside a text component.",
        },
        {
          selector: `${NON_TEXT_PARENT} > JSXExpressionContainer > :matches(Literal, TemplateLiteral, [callee.name="t"])`,
          message: "A string must be inside a text component.",
        },
      ],
      "import/order": [
        "error",
        {
          "newlines-between": "always",
          alphabetize: { order: "asc" },
          groups: ["builtin", "external", "internal", ["parent", "sibling", "index"]],
        },
      ],
      // tsc checks these, and the rules would parse every imported package.
      "import/default": "off",
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    rules: { "@typescript-eslint/no-explicit-any": "error", "@typescript-eslint/no-non-null-assertion": "error" },
  },
  {
    files: ["index.ts", "src/**"],
    ignores: ["**/__tests__/**"],
    rules: {
      "no-restricted-imports": [
        "error",
        { name: "date-fns", message: "Import date-fns/<function>. Metro bundles all that the index exports." },
      ],
      "no-restricted-properties": [
        "error",
        { object: "router", property: "push", message: "Use router.navigate, which ignores a second tap." },
      ],
      "import/no-restricted-paths": [
        "error",
        { zones: [...layerZones, { target: ["./index.ts", "./src"], from: ["./dev", "./test"] }] },
      ],
    },
  },
  { files: ["dev/index.ts", "test/setup.ts"], rules: { "@typescript-eslint/no-require-imports": "off" } },
  // Playwright reads a fixture's dependencies from its first parameter, also if it has none.
  { files: ["test/**"], rules: { "no-empty-pattern": ["error", { allowObjectPatternsAsParameters: true }] } },
  { files: ["**/*.config.js"], languageOptions: { globals: { __dirname: "readonly" } } },
]);
