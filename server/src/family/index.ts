import { acceptHandover } from './accept-handover';
import { addGuardian } from './add-guardian';
import { cancelHandover } from './cancel-handover';
import { checkPassword } from './check-password';
import { createProfile } from './create-profile';
import { deleteProfile } from './delete-profile';
import { getHandover } from './get-handover';
import { purgeHandovers } from './handovers';
import { listProfiles } from './list-profiles';
import { removeGuardian } from './remove-guardian';
import { requestHandoverCode } from './request-handover-code';
import { sendHandoverCode } from './send-handover-code';
import { startHandover } from './start-handover';
import { handoversTable } from './tables';

export const family = {
  handlers: {
    createProfile,
    listProfiles,
    deleteProfile,
    addGuardian,
    removeGuardian,
    startHandover,
    getHandover,
    cancelHandover,
    requestHandoverCode,
    acceptHandover,
    checkPassword,
  },
  jobs: [sendHandoverCode, purgeHandovers],
  tables: [handoversTable],
};
