import { CaregiverDetails } from './caregiver-details';
import { LinkRoute } from './link-route';
import { RequestForm } from './request-form';

export function LinkScreen() {
  return (
    <LinkRoute>
      {(link) =>
        link.status === 'pending' ? <RequestForm link={link} /> : <CaregiverDetails link={link} />
      }
    </LinkRoute>
  );
}
