import { type Command, Option } from 'commander';
import type * as ThreadActions from '../actions/thread-actions';
import type { CommandContext } from '../command-context';

const THREAD_ID_HELP = 'the id from "threads list" or from the alert e-mail';
const BODY_HELP = 'the text; without it, standard input is read';

function loadActions(): Promise<typeof ThreadActions> {
  return import('../actions/thread-actions');
}

function createSenderOption(): Option {
  return new Option('--sender <sender>', 'who writes')
    .choices(['chamber', 'portal'])
    .default('chamber');
}

export function addThreadCommands(program: Command, context: CommandContext): void {
  const threads = program
    .command('threads')
    .description('list, read, answer, start, close and reopen mailbox threads; save attachments');

  threads
    .command('list')
    .description('list threads, latest message first')
    .option('--unanswered', 'only open threads in which the member wrote last', false)
    .option('--page <number>', 'the page of 30 threads', '1')
    .action(async (options) => (await loadActions()).printThreads(context, options));

  threads
    .command('read')
    .description('print a thread with all its messages')
    .argument('<id>', THREAD_ID_HELP)
    .action(async (id) => (await loadActions()).printThread(context, id));

  threads
    .command('reply')
    .alias('answer')
    .description('answer a thread, and notify the member')
    .argument('<id>', THREAD_ID_HELP)
    .argument('[body]', BODY_HELP)
    .addOption(createSenderOption())
    .action(async (id, body, options) =>
      (await loadActions()).replyToThread(context, id, { ...options, body }),
    );

  threads
    .command('start')
    .description('write to a member first')
    .argument('<email>', "the member's e-mail address")
    .argument('[body]', BODY_HELP)
    .requiredOption('--subject <text>', '3 to 120 characters (required)')
    .requiredOption('--topic <topic>', 'one of MAILBOX_TOPICS (required)')
    .addOption(createSenderOption())
    .action(async (email, body, options) =>
      (await loadActions()).startThread(context, { ...options, email, body }),
    );

  threads
    .command('close')
    .description('close a thread, so that it takes no more replies')
    .argument('<id>', THREAD_ID_HELP)
    .action(async (id) => (await loadActions()).changeThreadState(context, id, 'closed'));

  threads
    .command('reopen')
    .description('open a closed thread again')
    .argument('<id>', THREAD_ID_HELP)
    .action(async (id) => (await loadActions()).changeThreadState(context, id, 'open'));

  threads
    .command('save-attachment')
    .description('save an attachment; never overwrites a file')
    .argument('<id>', 'the attachment id from "threads read"')
    .argument('[path]', 'a new file, or a directory', '.')
    .action(async (id, path) => (await loadActions()).saveAttachment(context, id, path));
}
