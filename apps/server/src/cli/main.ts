import { runEntryPoint } from '../process';
import { runCli } from './run-cli';

runEntryPoint(async () => {
    console.log(await runCli(process.argv.slice(2), process.env.DATABASE_URL));
});
