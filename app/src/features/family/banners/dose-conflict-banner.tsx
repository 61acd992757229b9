import Pill from '@lucide/icons/icons/pill';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocalValue } from '../../../data/local-values/use-local-value';
import { SubjectProvider } from '../../../data/subject/subject-provider';
import { Banner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { Sheet } from '../../../ui/sheet';
import { DoseConflictPanel, useRecentDoseConflicts } from '../dose-conflicts';
import { usePerson, type Person } from '../use-person';

function UnreviewedConflicts({ person: { id, name } }: { person: Person }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  // Kept per device, so one parent's review does not hide it from the other.
  const [reviewedUntil, setReviewedUntil] = useLocalValue({
    key: `doseConflictsReviewedUntil.${id}`,
    defaultValue: 0,
  });
  const conflicts = useRecentDoseConflicts().filter(({ updatedAt }) => updatedAt > reviewedUntil);
  if (conflicts.length === 0) return null;

  function markReviewed(): void {
    setIsOpen(false);
    setReviewedUntil(Math.max(...conflicts.map(({ updatedAt }) => updatedAt)));
  }

  return (
    <>
      <Banner
        icon={Pill}
        text={t('family.doseConflict.banner', { name })}
        actions={[{ label: t('family.doseConflict.open'), onPress: () => setIsOpen(true) }]}
      />
      {isOpen && (
        <Sheet title={name} onClose={() => setIsOpen(false)}>
          {conflicts.map((conflict) => (
            <DoseConflictPanel key={conflict.id} conflict={conflict} />
          ))}
          <Button
            variant="primary"
            label={t('family.doseConflict.dismiss')}
            onPress={markReviewed}
          />
        </Sheet>
      )}
    </>
  );
}

export function DoseConflictBanner({ ownerId }: { ownerId: string }) {
  const person = usePerson(ownerId);
  return (
    <SubjectProvider subject={person.subject}>
      <UnreviewedConflicts person={person} />
    </SubjectProvider>
  );
}
