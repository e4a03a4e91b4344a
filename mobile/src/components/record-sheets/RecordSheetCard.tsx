import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DeleteButton } from '@/components/feedback/DeleteButton';
import { SERVICE_SYMBOLS } from '@/components/services/service-symbols';
import { Card, Column, IconDisc, Pill, PillGroup, Row, Text } from '@/components/ui';
import { Download, ExternalLink, Share2 } from '@/components/ui/icons';
import { openFile, saveFile, shareFile } from '@/lib/device/file-export';
import type { ExportedFile } from '@/lib/device/file-types';
import { formatTimestamp } from '@/lib/format/dates';
import { deleteSheet, readSheetFile } from '@/lib/hooks/use-record-sheets';
import type { RecordSheet } from '@/lib/stores/record-sheets';
import { showErrorToast, showToast } from '@/lib/toasts';

export function RecordSheetCard({ sheet }: { sheet: RecordSheet }): ReactNode {
  const { t } = useTranslation();

  function exportSheet(exportFile: (file: ExportedFile) => Promise<void>): void {
    readSheetFile(sheet).then(exportFile).catch(showErrorToast);
  }

  async function saveAndConfirm(file: ExportedFile): Promise<void> {
    if (await saveFile(file)) showToast(t('recordSheets.saved'));
  }

  return (
    <Card>
      <Column gap="sm">
        <Row gap="md">
          <IconDisc {...SERVICE_SYMBOLS.recordSheets} />
          <Column fill>
            <Text variant="rowTitle">{sheet.firmName}</Text>
            <Text color="muted">{formatTimestamp(sheet.generatedAt)}</Text>
          </Column>
          <DeleteButton
            area="recordSheets"
            itemName={sheet.firmName}
            onDelete={() => deleteSheet(sheet)}
          />
        </Row>
        <PillGroup>
          <Pill
            icon={ExternalLink}
            label={t('common.open')}
            onPress={() => exportSheet(openFile)}
          />
          <Pill
            icon={Share2}
            label={t('recordSheets.share')}
            onPress={() => exportSheet(shareFile)}
          />
          <Pill
            icon={Download}
            label={t('recordSheets.save')}
            onPress={() => exportSheet(saveAndConfirm)}
          />
        </PillGroup>
      </Column>
    </Card>
  );
}
