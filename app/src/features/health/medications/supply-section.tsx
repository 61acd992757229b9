import { healthEntities } from '@steady/domain/entities/health';
import { buildRecountEdit, type Supply } from '@steady/domain/health/supply';
import { router, useLocalSearchParams } from 'expo-router';
import PillBottle from '@lucide/icons/icons/pill-bottle';
import { useTranslation } from 'react-i18next';
import { useSubject } from '../../../data/subject/subject';
import { useCanWrite } from '../../../data/subject/use-can-write';
import { useDevice } from '../../../device/device-context';
import { Button } from '../../../ui/button';
import { NumberField } from '../../../ui/fields/number-field';
import { Section } from '../../../ui/layout';
import { List, ListRow } from '../../../ui/list';
import { Sheet } from '../../../ui/sheet';
import { useAppForm } from '../../forms/use-app-form';

const refillSchema = healthEntities.medicationSupply.schema.pick({ unitCount: true });

function RefillSheet({ supply, onClose }: { supply: Supply; onClose: () => void }) {
  const { t } = useTranslation();
  const { writeEdits } = useSubject();
  const { clock } = useDevice();
  const form = useAppForm({ schema: refillSchema, initialValues: { unitCount: NaN } });

  async function saveRefill({ unitCount }: { unitCount: number }): Promise<void> {
    await writeEdits([buildRecountEdit(supply, supply.remainingCount + unitCount, clock.now())]);
    onClose();
  }

  return (
    <Sheet title={t('health.supply.refill')} closeLabel={t('common.cancel')} onClose={onClose}>
      <NumberField
        label={t('health.supply.refillCount')}
        hint={t('health.supply.remaining', { count: supply.remainingCount })}
        {...form.bindField('unitCount')}
      />
      <Button
        variant="primary"
        label={t('health.supply.saveRefill')}
        onPress={() => form.submitForm(saveRefill)}
      />
    </Sheet>
  );
}

/** The route parameter `action=refill` opens the sheet, so the refill notice can link to it. */
export function SupplySection({ supply }: { supply: Supply }) {
  const { t } = useTranslation();
  const { action } = useLocalSearchParams<{ action?: string }>();
  const canRefill = useCanWrite('medicationSupply');
  return (
    <Section title={t('health.supply.title')}>
      <List>
        <ListRow
          icon={PillBottle}
          title={t('health.supply.remaining', { count: supply.remainingCount })}
          actions={
            canRefill && (
              <Button
                size="small"
                label={t('health.supply.refill')}
                onPress={() => router.setParams({ action: 'refill' })}
              />
            )
          }
        />
      </List>
      {canRefill && action === 'refill' && (
        <RefillSheet supply={supply} onClose={() => router.setParams({ action: undefined })} />
      )}
    </Section>
  );
}
