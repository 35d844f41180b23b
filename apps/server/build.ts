import { buildSync } from 'esbuild';
import { dependencies } from './package.json';

buildSync({
    absWorkingDir: __dirname,
    entryPoints: { main: 'src/main.ts', cli: 'src/cli/main.ts' },
    outdir: 'dist',
    bundle: true,
    platform: 'node',
    target: 'node20',
    sourcemap: true,
    // The domain package is TypeScript source, so it is bundled with its own dependencies.
    external: Object.keys(dependencies).filter(
        (name) => name !== '@marva/domain',
    ),
});
