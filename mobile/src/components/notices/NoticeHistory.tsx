import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '@/components/feedback/QueryView';
import { LoadMoreButton } from '@/components/layout/CardList';
import { SERVICE_SYMBOLS } from '@/components/services/service-symbols';
import { IconDisc, Row, RowCard, Section, StatusBadge, Text } from '@/components/ui';
import { formatPlainDate } from '@/lib/format/dates';
import { useNotices } from '@/lib/hooks/use-notices';
import { getNoticePath } from '@/lib/paths';

export function NoticeHistory({ userId }: { userId: string }): ReactNode {
  const { t } = useTranslation();
  const query = useNotices(userId);
  return (
    <Section title={t('notices.history')}>
      {query.data?.total === 0 && <Text color="muted">{t('notices.noNotices')}</Text>}
      <QueryView query={query}>
        {({ items }) =>
          items.map(({ id, kind, firmName, effectiveDate, status }) => (
            <RowCard
              key={id}
              leading={<IconDisc {...SERVICE_SYMBOLS[kind]} />}
              onPress={() => router.push(getNoticePath(id))}
            >
              <Text variant="rowTitle">{t(`${kind}.title`)}</Text>
              <Text>{firmName}</Text>
              <Row gap="sm" wrap>
                <Text variant="caption" color="muted">
                  {formatPlainDate(effectiveDate)}
                </Text>
                <StatusBadge status={status} />
              </Row>
            </RowCard>
          ))
        }
      </QueryView>
      <LoadMoreButton query={query} />
    </Section>
  );
}
