import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CallButton } from '@/components/directory/CallButton';
import { Card, Column, IconDisc, Row, Text } from '@/components/ui';
import { Headset } from '@/components/ui/icons';
import { useChamber } from '@/lib/hooks/use-chamber';

export function ServiceDeskCard(): ReactNode {
  const { t } = useTranslation();
  const chamber = useChamber().data;
  if (!chamber) return null;
  const name = t('search.serviceDesk');
  return (
    <Card>
      <Row gap="md">
        <IconDisc icon={Headset} tone="blue" />
        <Column fill>
          <Text variant="rowTitle">{name}</Text>
          <Text color="muted">{chamber.phone}</Text>
        </Column>
        <CallButton callee={{ ...chamber, name }} />
      </Row>
    </Card>
  );
}
