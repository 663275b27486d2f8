// Usage: npm run -s inspect -- COMMAND ARGUMENT...
// Each file in `commands` is one command.
import { readdir } from 'node:fs/promises';
import { basename } from 'node:path';

interface InspectCommand {
  /** Resolves with the value to print. */
  runCommand: (args: string[]) => Promise<unknown>;
}

const COMMANDS_URL = new URL('./commands/', import.meta.url);

try {
  // npm runs a script in the package root, but a relative argument refers to the caller's directory.
  process.chdir(process.env.INIT_CWD ?? '.');
  const [commandName = '', ...args] = process.argv.slice(2);
  const commandNames = (await readdir(COMMANDS_URL)).map((fileName) => basename(fileName, '.ts'));
  if (!commandNames.includes(commandName)) {
    throw new Error(`COMMAND must be one of ${commandNames.join(', ')}, received "${commandName}"`);
  }
  const command = (await import(new URL(`${commandName}.ts`, COMMANDS_URL).href)) as InspectCommand;
  console.log(JSON.stringify(await command.runCommand(args), null, 2));
} catch (error) {
  const message = error instanceof Error ? error.message : String(error);
  console.error(`inspect: ${message.replace(/\s*\n\s*/g, ' ')}`);
  process.exitCode = 1;
}
