import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { parseSync, transformSync, traverse } from '@babel/core';
import { memoize } from 'es-toolkit';
import { expect, test } from 'vitest';

// A browser and Jest have one thread, so any call works there. On a phone's UI thread, a call to a
// function that is not a worklet crashes the app.

const WORKLET_PACKAGE = /react-native-(reanimated|worklets|gesture-handler)/;

/** The worklets plugin replaces each worklet with a call of a function named `…Factory`. */
function compileSource(filename: string, source: string) {
  const { code } = transformSync(source, {
    filename,
    configFile: false,
    presets: ['@babel/preset-typescript'],
    plugins: [
      'babel-plugin-react-compiler',
      ['react-native-worklets/plugin', { disableSourceMaps: true }],
    ],
  });
  let program;
  traverse(
    parseSync(code, { configFile: false, parserOpts: { plugins: ['jsx'] } }),
    {
      Program(path) {
        program = path;
      },
    },
  );
  return program;
}

const compileFile = memoize((filename: string) =>
  compileSource(filename, readFileSync(filename, 'utf8')),
);

function isPlainImport(filename: string, specifier) {
  const source = specifier.parent.source.value;
  if (!source.startsWith('.')) {
    return !WORKLET_PACKAGE.test(source);
  }
  const importedFilename = ['.ts', '.tsx']
    .map(extension => join(dirname(filename), source + extension))
    .find(existsSync);
  const { scope } = compileFile(importedFilename);
  return isPlainFunction(importedFilename, scope, specifier.node.imported.name);
}

/** False also for a value that cannot be traced, such as a parameter. */
function isPlainFunction(filename: string, scope, name: string) {
  const binding = scope.getBinding(name);
  if (!binding) {
    return false;
  }
  if (binding.kind === 'module') {
    return isPlainImport(filename, binding.path);
  }
  // React Compiler assigns a memoized function to a temporary variable first.
  const values = [
    binding.path,
    ...(binding.path.get('id').isIdentifier()
      ? [binding.path.get('init')]
      : []),
    ...binding.constantViolations.map(assignment => assignment.get('right')),
  ];
  return values.some(
    (value, index) =>
      value.isFunction() ||
      (index > 0 &&
        value.isIdentifier() &&
        isPlainFunction(filename, value.scope, value.node.name)),
  );
}

function listUnsafeCalls(filename: string, program) {
  const unsafeCalls = [];
  program.traverse({
    CallExpression(call) {
      const { callee, arguments: callArguments } = call.node;
      // A method such as `map` calls its argument, which React Compiler may have hoisted.
      const calledNodes =
        callee.type === 'MemberExpression' ? callArguments : [callee];
      for (const { name } of calledNodes) {
        const binding = call.scope.getBinding(name);
        const isCaptured =
          binding?.kind === 'param' &&
          binding.scope.block.id?.name.endsWith('Factory');
        if (
          isCaptured &&
          isPlainFunction(filename, binding.scope.parent, name)
        ) {
          unsafeCalls.push(`${filename}: ${name}`);
        }
      }
    },
  });
  return unsafeCalls;
}

test.each([
  ['a library function', 'clamp(scale.get(), 0, 1)'],
  ['a function of another module', 'fitPicture(undefined, scale.get())'],
  ['a function of the component', 'getWidth()'],
])('the check finds a call of %s', (_description, expression) => {
  const filename = 'src/features/playback/example.ts';
  const program = compileSource(
    filename,
    `import { clamp } from 'es-toolkit';
    import { useAnimatedStyle } from 'react-native-reanimated';
    import { fitPicture } from './zoomGeometry';
    export function useExample(scale, width) {
      const getWidth = () => width;
      return useAnimatedStyle(() => ({ width: ${expression} }));
    }`,
  );
  expect(listUnsafeCalls(filename, program)).toHaveLength(1);
});

test('worklets call only other worklets', () => {
  const filenames = ['src', 'domain']
    .flatMap(directory =>
      readdirSync(directory, { recursive: true, encoding: 'utf8' }).map(path =>
        join(directory, path),
      ),
    )
    .filter(path => /\.tsx?$/.test(path))
    .filter(filename => {
      const source = readFileSync(filename, 'utf8');
      const hasWorklets =
        WORKLET_PACKAGE.test(source) || source.includes("'worklet'");
      // Such a gesture's callbacks are compiled as worklets, but stay on the JavaScript thread.
      return hasWorklets && !source.includes('disableReanimated: true');
    });
  expect(filenames).not.toEqual([]);
  expect(
    filenames.flatMap(filename =>
      listUnsafeCalls(filename, compileFile(filename)),
    ),
  ).toEqual([]);
});
