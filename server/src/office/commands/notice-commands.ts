import { type Command, Option } from 'commander';
import type * as NoticeActions from '../actions/notice-actions';
import type { CommandContext } from '../command-context';

const NOTICE_HELP = "the notice's reference number or id";
const NOTE_HELP = 'a note that the member sees';

function loadActions(): Promise<typeof NoticeActions> {
  return import('../actions/notice-actions');
}

export function addNoticeCommands(program: Command, context: CommandContext): void {
  const notices = program
    .command('notices')
    .description('list, read, accept and reject dormancy and resumption notices');

  notices
    .command('list')
    .description('list notices, newest first')
    .addOption(
      new Option('--status <status>', 'only this status').choices([
        'submitted',
        'accepted',
        'rejected',
      ]),
    )
    .option('--page <number>', 'the page of 30 notices', '1')
    .action(async (options) => (await loadActions()).printNotices(context, options));

  notices
    .command('read')
    .description('print a notice with its reason')
    .argument('<notice>', NOTICE_HELP)
    .action(async (notice) => (await loadActions()).printNotice(context, notice));

  notices
    .command('accept')
    .description("accept a notice, change the firm's status and notify the member; this is final")
    .argument('<notice>', NOTICE_HELP)
    .option('--note <text>', NOTE_HELP)
    .action(async (notice, { note }) =>
      (await loadActions()).recordDecision(context, notice, { status: 'accepted', note }),
    );

  notices
    .command('reject')
    .description('reject a notice and notify the member; this is final')
    .argument('<notice>', NOTICE_HELP)
    .option('--note <text>', NOTE_HELP)
    .action(async (notice, { note }) =>
      (await loadActions()).recordDecision(context, notice, { status: 'rejected', note }),
    );
}
