import { MAX_QUERY_LENGTH } from '@chamberline/contract/search';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui';
import { X } from '@/components/ui/icons';
import { TextBox, type TextBoxProps } from './TextBox';

interface SearchFieldProps extends TextBoxProps {
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(props: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const { accessibleName, value, onChangeText } = props;
  const clearButton = (
    <IconButton
      icon={X}
      accessibleName={t('search.clearField', { field: accessibleName })}
      onPress={() => onChangeText('')}
    />
  );
  return (
    <TextBox
      role="searchbox"
      enterKeyHint="search"
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      maxLength={MAX_QUERY_LENGTH}
      trailing={value !== '' && clearButton}
      {...props}
    />
  );
}
