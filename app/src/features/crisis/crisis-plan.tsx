import { SAFETY_PLAN_FIELDS } from '@steady/domain/entities/support';
import { listSections, type SupportDetails } from '@steady/domain/profile/support-details';
import ChevronDown from '@lucide/icons/icons/chevron-down';
import ChevronUp from '@lucide/icons/icons/chevron-up';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { Panel } from '../../ui/layout';
import { TextList } from '../../ui/text-list';
import { DetailSections } from '../profile/detail-sections';

const PLAN_SECTION_FIELDS = ['whatHelps', 'whatMakesItWorse', ...SAFETY_PLAN_FIELDS] as const;

export function hasCrisisPlan(details: SupportDetails): boolean {
  return details.profile.crisisPlan.length + listSections(details, PLAN_SECTION_FIELDS).length > 0;
}

interface CrisisPlanProps {
  details: SupportDetails;
  /** Starts with only the steps, so a long plan does not push the contacts off the screen. */
  isCollapsible?: boolean;
}

export function CrisisPlan({ details, isCollapsible = false }: CrisisPlanProps) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(!isCollapsible);
  const steps = details.profile.crisisPlan;
  const sections = listSections(details, PLAN_SECTION_FIELDS);
  const collapsedCount = steps.length > 0 ? 0 : 1;

  return (
    <Panel gap={16}>
      {steps.length > 0 && <TextList isNumbered items={steps} />}
      <DetailSections sections={isExpanded ? sections : sections.slice(0, collapsedCount)} />
      {isCollapsible && sections.length > collapsedCount && (
        <Button
          size="small"
          variant="plain"
          icon={isExpanded ? ChevronUp : ChevronDown}
          aria-expanded={isExpanded}
          label={t(isExpanded ? 'crisis.plan.collapse' : 'crisis.plan.expand')}
          onPress={() => setIsExpanded(!isExpanded)}
          style={{ alignSelf: 'flex-start', marginLeft: -12, marginVertical: -8 }}
        />
      )}
    </Panel>
  );
}
