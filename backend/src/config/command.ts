import { SETTINGS } from './settings';
import { SetupProblem } from './setup-problem';
import { VERSION } from './version';

const OPTIONS = [
  { command: 'check', flags: ['--check'], help: 'Check the settings and the port, then exit.' },
  { command: 'help', flags: ['-h', '--help'], help: 'Show this text.' },
  { command: 'version', flags: ['-v', '--version'], help: 'Show the version.' },
] as const;

export type Command = (typeof OPTIONS)[number]['command'] | 'serve';

export function readCommand(words: string[]): Command {
  if (words.length === 0) return 'serve';
  const written = words.join(' ');
  const option = OPTIONS.find(({ flags }) => flags.some((flag) => flag === written));
  if (option) return option.command;
  throw new SetupProblem(
    `"${written}" is not an option. Settings are environment variables: lorito --help lists them.`,
  );
}

export function helpText(): string {
  return [
    `Lorito ${VERSION}: the English–Spanish translation backend, and the web app that uses it.`,
    '',
    'Usage: lorito [option]',
    '',
    ...OPTIONS.map(({ flags, help }) => `  ${flags.join(', ').padEnd(16)}${help}`),
    '',
    'Settings are environment variables, shown here with their defaults:',
    '',
    ...Object.values(SETTINGS).map(
      ({ variable, fallback, help }) => `  ${variable}=${fallback}\n      ${help}`,
    ),
  ].join('\n');
}
