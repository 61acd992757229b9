import { repeatAlertPush } from './crisis/alert-messages';
import { answerAlert } from './crisis/answer-alert';
import { getAlertReach } from './crisis/get-alert-reach';
import { getSentAlert } from './crisis/get-sent-alert';
import { listOpenAlerts } from './crisis/list-open-alerts';
import { readAlert } from './crisis/read-alert';
import { resolveAlert } from './crisis/resolve-alert';
import { sendAlert } from './crisis/send-alert';
import { getDoseWatch } from './dose-watches/get-dose-watch';
import { reportUnmarkedDoses } from './dose-watches/report-unmarked-doses';
import { setDoseWatch } from './dose-watches/set-dose-watch';
import { acknowledgeMessages } from './inbox/acknowledge-messages';
import { emailMessage } from './inbox/email-message';
import { listInbox } from './inbox/list-inbox';
import { purgeMessages } from './purge-messages';
import { pushJobs } from './push/push-jobs';
import { setPushToken } from './push/set-push-token';
import {
  alertsTable,
  deliveriesTable,
  doseWatchesTable,
  messagesTable,
  notesTable,
  pushTokensTable,
} from './tables';
import { listNotes } from './updates/list-notes';
import { listUpdates } from './updates/list-updates';
import { sendNote } from './updates/send-note';

export const alerts = {
  handlers: {
    sendAlert,
    resolveAlert,
    getSentAlert,
    listOpenAlerts,
    readAlert,
    answerAlert,
    getAlertReach,
    listInbox,
    acknowledgeMessages,
    setPushToken,
    listUpdates,
    listNotes,
    sendNote,
    getDoseWatch,
    setDoseWatch,
  },
  jobs: [emailMessage, ...pushJobs, repeatAlertPush, reportUnmarkedDoses, purgeMessages],
  tables: [
    alertsTable,
    deliveriesTable,
    messagesTable,
    pushTokensTable,
    notesTable,
    doseWatchesTable,
  ],
};
