import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { DepartmentTile } from '@/components/contacts/DepartmentTile';
import { HorizontalScrollRow } from '@/components/layout/HorizontalScrollRow';
import { Section } from '@/components/ui';
import { useDepartments } from '@/lib/hooks/use-contacts';

const TILE_WIDTH = 136;

export function DepartmentStrip(): ReactNode {
  const { t } = useTranslation();
  const width = TILE_WIDTH * useWindowDimensions().fontScale;
  const departments = useDepartments().data?.items ?? [];
  if (departments.length === 0) return null;
  return (
    <Section title={t('contacts.departments')}>
      <HorizontalScrollRow gap="md">
        {departments.map((department) => (
          <View key={department.name} style={{ width }}>
            <DepartmentTile department={department} isCompact />
          </View>
        ))}
      </HorizontalScrollRow>
    </Section>
  );
}
