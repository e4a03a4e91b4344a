import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui';
import { CircleAlert } from '@/components/ui/icons';
import { createStylesHook, space } from '@/theme';
import { StateMessage } from './StateMessage';

export function CrashScreen({ retry }: { retry: () => void }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.screen}>
      <StateMessage icon={CircleAlert} title={t('errors.crashTitle')} text={t('errors.crashText')}>
        <Button label={t('common.tryAgain')} onPress={retry} />
      </StateMessage>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: {
    flex: 1,
    justifyContent: 'center',
    padding: space.gutter,
    backgroundColor: colors.page,
  },
}));
