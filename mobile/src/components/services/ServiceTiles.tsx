import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Tile, TileGrid } from '@/components/ui';
import { Lock } from '@/components/ui/icons';
import { SERVICE_SYMBOLS } from './service-symbols';
import { type ServiceName, useServiceLocks } from './use-service-locks';

const SERVICES: { name: ServiceName; path: string }[] = [
  { name: 'certify', path: '/services/certify' },
  { name: 'recordSheets', path: '/services/record-sheet' },
  { name: 'dormancy', path: '/services/dormancy' },
  { name: 'resumption', path: '/services/resumption' },
];

/** A locked tile still opens its screen, which explains the lock and offers sign-in. */
export function ServiceTiles(): ReactNode {
  const { t } = useTranslation();
  const locks = useServiceLocks();
  return (
    <TileGrid>
      {SERVICES.map(({ name, path }) => (
        <Tile
          key={name}
          {...SERVICE_SYMBOLS[name]}
          title={t(`${name}.title`)}
          caption={locks[name] ?? t(`${name}.caption`)}
          cornerIcon={locks[name] ? Lock : undefined}
          onPress={() => router.push(path)}
        />
      ))}
    </TileGrid>
  );
}
