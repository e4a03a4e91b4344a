import type { Membership } from '@chamberline/contract/accounts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Callout } from '@/components/feedback/Callout';
import { Field } from '@/components/forms/Field';
import { Card, Column, IconDisc, Row, StatusBadge, Text, Touchable } from '@/components/ui';
import { Check, Lock } from '@/components/ui/icons';
import { createStylesHook, radii } from '@/theme';

const MARK_SIZE = 26;

interface FirmPickerProps {
  memberships: Membership[];
  selectedFirmId: string | undefined;
  onSelect: (firmId: string) => void;
  /** Returns the reason why a firm cannot be chosen. */
  getDisabledReason?: (membership: Membership) => string | null;
}

export function FirmPicker({
  memberships,
  selectedFirmId,
  onSelect,
  getDisabledReason,
}: FirmPickerProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  if (memberships.length === 0) return <Callout icon={Lock} text={t('services.noFirm')} />;

  function renderMark(isSelected: boolean, isDisabled: boolean): ReactNode {
    if (isDisabled) return <IconDisc icon={Lock} tone="neutral" size={MARK_SIZE} />;
    return isSelected ? (
      <IconDisc icon={Check} tone="solid" size={MARK_SIZE} />
    ) : (
      <View style={styles.emptyMark} />
    );
  }

  function renderOption(membership: Membership): ReactNode {
    const { firmId, firmName, firmStatus, membershipNo } = membership;
    const disabledReason = getDisabledReason?.(membership);
    const isDisabled = Boolean(disabledReason);
    const isSelected = firmId === selectedFirmId;
    return (
      <Touchable
        key={firmId}
        role="radio"
        aria-checked={isSelected}
        disabled={isDisabled}
        onPress={() => onSelect(firmId)}
        style={styles.option}
      >
        <Card style={[isSelected && styles.selected, isDisabled && styles.disabled]}>
          <Row gap="md">
            {renderMark(isSelected, isDisabled)}
            <Column gap="xs" fill>
              <Text variant="rowTitle" color={isDisabled ? 'muted' : 'text'}>
                {firmName}
              </Text>
              <Text variant="caption" color="muted">
                {disabledReason ?? t('profile.membershipNo', { membershipNo })}
              </Text>
              <StatusBadge status={firmStatus} />
            </Column>
          </Row>
        </Card>
      </Touchable>
    );
  }

  return (
    <Field label={t('services.firm')}>
      <Column gap="md" role="radiogroup" aria-label={t('services.firm')}>
        {memberships.map(renderOption)}
      </Column>
    </Field>
  );
}

const useStyles = createStylesHook((colors) => ({
  option: { borderRadius: radii.card },
  selected: { borderColor: colors.accent },
  disabled: { backgroundColor: colors.surface },
  emptyMark: {
    width: MARK_SIZE,
    height: MARK_SIZE,
    borderWidth: 1.5,
    borderColor: colors.fieldBorder,
    borderRadius: radii.round,
  },
}));
