import { changePassword } from './change-password';
import { applyCredentialReceipt, renewCredentialReceipt } from './credential-receipts';
import { deleteAccount } from './delete-account';
import { endSession, signOut } from './end-session';
import { exportServerData } from './export-server-data';
import { getAccount } from './get-account';
import { purgeExpiredCredentials } from './purge-expired-credentials';
import { sendPasswordNotice } from './replace-password';
import { requestPasswordReset, resetPassword } from './reset-password';
import { sendEmailCode } from './send-email-code';
import { signIn } from './sign-in';
import { signUp } from './sign-up';
import {
  accountsTable,
  deletedAccountsTable,
  emailCodesTable,
  rateLimitsTable,
  sessionsTable,
} from './tables';
import { requestEmailVerification, verifyEmail } from './verify-email';

export const accounts = {
  handlers: {
    signUp,
    signIn,
    signOut,
    getAccount,
    endSession,
    requestEmailVerification,
    verifyEmail,
    requestPasswordReset,
    resetPassword,
    changePassword,
    renewCredentialReceipt,
    applyCredentialReceipt,
    deleteAccount,
    exportServerData,
  },
  jobs: [sendEmailCode, sendPasswordNotice, purgeExpiredCredentials],
  tables: [accountsTable, sessionsTable, emailCodesTable, deletedAccountsTable, rateLimitsTable],
};
