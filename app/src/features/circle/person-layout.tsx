import { router, useLocalSearchParams } from 'expo-router';
import Eye from '@lucide/icons/icons/eye';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getReadValue } from '../../data/queries/read';
import { useRemoteQuery } from '../../data/queries/use-remote-query';
import { useWorkspace } from '../../data/session/session-context';
import { createLinkedSubject } from '../../data/subject/subject';
import { SubjectProvider } from '../../data/subject/subject-provider';
import { Banner } from '../../ui/banner';
import { StackLayout } from '../shell/stack-layout';
import { LinkedPersonContext } from './linked-person-context';
import { MissingLinkScreen } from './missing-link-screen';
import { formatPersonPath, parsePersonSegment } from './person-path';
import { usePersonName } from './use-person-name';

/** Renders `children` only while the server confirms the link. */
function LinkedPersonProvider({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const getPersonName = usePersonName();
  const { personId } = useLocalSearchParams<{ personId: string }>();
  const { ownerId, viewAs } = parsePersonSegment(personId);
  const read = useRemoteQuery('getLinkedPerson', { ownerId, viewAs });
  const linked = getReadValue(read);
  const permissions = linked?.person?.permissions;
  const subject = useMemo(() => {
    const basePath = formatPersonPath({ ownerId, viewAs });
    return (
      permissions && createLinkedSubject(workspace, { ownerId, viewAs, permissions, basePath })
    );
  }, [workspace, ownerId, viewAs, permissions]);

  if (!linked?.person || !subject) return <MissingLinkScreen read={read} />;

  const { linkId } = linked.person;
  const closePreview = () => router.dismissTo(`/circle/${linkId}`);
  return (
    <LinkedPersonContext value={linked}>
      {!!viewAs && (
        <Banner
          icon={Eye}
          tone="calmTint"
          text={t('circle.preview', { name: getPersonName(viewAs) })}
          actions={[{ label: t('common.close'), onPress: closePreview }]}
        />
      )}
      <SubjectProvider key={personId} subject={subject}>
        {children}
      </SubjectProvider>
    </LinkedPersonContext>
  );
}

/**
 * Makes a linked person the subject of every route under `/people/[personId]`. The provider wraps
 * each screen and not the navigator, so the history survives a minute without the server.
 */
export function PersonLayout() {
  return <StackLayout ScreenWrapper={LinkedPersonProvider} />;
}
