import type { Membership } from '@chamberline/contract/accounts';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorCallout } from '@/components/feedback/Callout';
import { FirmPicker } from '@/components/services/FirmPicker';
import { Button } from '@/components/ui';
import { FileText } from '@/components/ui/icons';
import { useGenerateSheet } from '@/lib/hooks/use-record-sheets';

export function RecordSheetForm({ memberships }: { memberships: Membership[] }): ReactNode {
  const { t } = useTranslation();
  const [selectedFirmId, setSelectedFirmId] = useState<string>();
  const { mutate: generateSheet, isPending, error } = useGenerateSheet();
  const firm = memberships.find(({ firmId }) => firmId === selectedFirmId) ?? memberships[0];
  return (
    <>
      <FirmPicker
        memberships={memberships}
        selectedFirmId={firm?.firmId}
        onSelect={setSelectedFirmId}
      />
      <ErrorCallout error={error} />
      {firm && (
        <Button
          icon={FileText}
          label={t('recordSheets.generate')}
          isBusy={isPending}
          onPress={() => generateSheet(firm)}
        />
      )}
    </>
  );
}
