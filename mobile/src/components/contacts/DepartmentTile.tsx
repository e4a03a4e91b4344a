import type { Department } from '@chamberline/contract/contacts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getDepartmentSymbol } from '@/components/directory/subject-symbols';
import { Tile } from '@/components/ui';
import { useOpenContactSearch } from '@/lib/hooks/use-open-contact-search';

interface DepartmentTileProps {
  department: Department;
  isCompact?: boolean;
}

export function DepartmentTile({
  department: { name, count },
  isCompact,
}: DepartmentTileProps): ReactNode {
  const { t } = useTranslation();
  const openContactSearch = useOpenContactSearch();
  return (
    <Tile
      {...getDepartmentSymbol(name)}
      title={name}
      caption={t('contacts.expertCount', { count })}
      isCompact={isCompact}
      onPress={() => openContactSearch({ department: name })}
    />
  );
}
