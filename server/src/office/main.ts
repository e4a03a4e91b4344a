import { config as loadDotenv } from 'dotenv';
import { runProgram } from './program';

loadDotenv({ quiet: true });

process.stdout.on('error', ({ code, message }: NodeJS.ErrnoException) => {
  // A reader such as `head` may close the pipe early, which is no failure.
  if (code === 'EPIPE') process.exit(0);
  console.error(`Cannot write the output: ${message}`);
  process.exit(1);
});

process.exitCode = await runProgram(process.argv.slice(2), {
  environment: process.env,
  // npm runs a script in the repository root, and sets INIT_CWD to the user's directory.
  workingDirectory: process.env.INIT_CWD ?? process.cwd(),
  stdin: process.stdin,
  stdout: process.stdout,
  stderr: process.stderr,
});
