import type { FamilyUsage } from '@steady/domain/api/plans';
import { useTranslation } from 'react-i18next';
import { useWorkspace } from '../../data/session/session-context';
import { useViewer } from '../../data/subject/viewer';
import { Avatar } from '../../ui/avatar';
import { Button } from '../../ui/button';
import { Panel } from '../../ui/layout';
import { List, ListRow } from '../../ui/list';
import { Text } from '../../ui/text';
import { describeFamilyUsage } from './describe-usage';

function MemberRow({ id, name, hasSeat }: FamilyUsage['members'][number]) {
  const { t } = useTranslation();
  const { callApi, signals } = useWorkspace();
  const label = t(hasSeat ? 'plans.seats.free' : 'plans.seats.give');

  async function toggleSeat(): Promise<void> {
    await callApi('setFamilySeat', { memberId: id, hasSeat: !hasSeat });
    signals.emit({ topic: 'account' });
  }

  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={name}
      detail={t(hasSeat ? 'plans.seats.hasSeat' : 'plans.seats.noSeat')}
      actions={
        <Button size="small" label={label} spokenLabel={`${label}: ${name}`} onPress={toggleSeat} />
      }
    />
  );
}

export function FamilySeats({ family }: { family: FamilyUsage }) {
  const { t } = useTranslation();
  const { displayName } = useViewer().preferences;
  return (
    <>
      <Panel tone="tint" gap={4}>
        <Text variant="heading">{describeFamilyUsage(family, t)}</Text>
        <Text variant="secondary">{t('plans.seats.familyText')}</Text>
      </Panel>
      <List>
        <ListRow
          leading={<Avatar name={displayName} />}
          title={t('plans.seats.you')}
          detail={t('plans.seats.ownSeat')}
        />
        {family.members.map((member) => (
          <MemberRow key={member.id} {...member} />
        ))}
      </List>
    </>
  );
}
