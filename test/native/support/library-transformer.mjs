import { transformSync } from 'esbuild';

/** For libraries with no Flow and no worklets. Babel is much slower over them. */
export default {
  process(source, path, { transformerConfig: { platform } }) {
    const { code } = transformSync(source, {
      loader: path.endsWith('.ts') ? 'ts' : 'tsx',
      format: 'cjs',
      jsx: 'automatic',
      define: { 'process.env.EXPO_OS': JSON.stringify(platform) },
      tsconfigRaw: { compilerOptions: { useDefineForClassFields: false } },
    });
    return { code };
  },
};
