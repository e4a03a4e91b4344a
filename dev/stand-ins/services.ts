import { MemoryLedger } from './memory-ledger';
import { MemoryMailer } from './memory-mailer';
import { MemoryPushSender } from './memory-push-sender';

export interface StandInServices {
  mailer: MemoryMailer;
  pushSender: MemoryPushSender;
  ledger: MemoryLedger;
}

export function createStandInServices(): StandInServices {
  return {
    mailer: new MemoryMailer(),
    pushSender: new MemoryPushSender(),
    ledger: new MemoryLedger(),
  };
}
