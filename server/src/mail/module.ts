import type { ServerModule } from '../context';
import { startJobWorker } from '../jobs/job-worker';
import type { StaffAlert } from './mail-queue';

export const mailModule: ServerModule = {
  async startWorkers(context) {
    startJobWorker<StaffAlert>(context, 'send-mail', (alert) =>
      context.services.mailer.sendMail({ ...alert, to: context.settings.CHAMBER_EMAIL }),
    );
  },
};
