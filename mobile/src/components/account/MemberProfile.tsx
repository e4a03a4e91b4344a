import type { Account } from '@chamberline/contract/accounts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from '@/components/feedback/Callout';
import { SwitchRow } from '@/components/forms/SwitchRow';
import {
  Avatar,
  Card,
  DetailHeader,
  ListRow,
  RowGroup,
  Section,
  StatusBadge,
  Text,
} from '@/components/ui';
import { Bell, Building2 } from '@/components/ui/icons';
import { useSetPushEnabled } from '@/lib/hooks/use-account';
import { AlertsOffNote } from './AlertsOffNote';

export function MemberProfile({ account: { user, memberships } }: { account: Account }): ReactNode {
  const { t } = useTranslation();
  const pushUpdate = useSetPushEnabled(user.id);
  return (
    <>
      <Card>
        <DetailHeader
          avatar={<Avatar name={user.displayName} size={80} />}
          name={user.displayName}
          subtitle={user.email}
        />
      </Card>
      <Section title={t('profile.firms')}>
        {memberships.length === 0 && <Callout text={t('services.noFirm')} />}
        <RowGroup>
          {memberships.map(({ firmId, firmName, firmStatus, canFile, membershipNo }) => (
            <ListRow key={firmId} text={firmName} icon={Building2}>
              <Text variant="caption" color="muted">
                {t(canFile ? 'profile.representative' : 'profile.member')}
              </Text>
              <Text variant="caption" color="muted">
                {t('profile.membershipNo', { membershipNo })}
              </Text>
              <StatusBadge status={firmStatus} />
            </ListRow>
          ))}
        </RowGroup>
      </Section>
      <Section title={t('profile.alerts')}>
        <RowGroup>
          <SwitchRow
            icon={Bell}
            label={t('profile.push')}
            value={pushUpdate.isPending ? pushUpdate.variables : user.pushEnabled}
            onChange={(value) => pushUpdate.mutate(value)}
          />
        </RowGroup>
        <AlertsOffNote />
      </Section>
    </>
  );
}
