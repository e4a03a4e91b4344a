import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { Row, Text, Touchable } from '@/components/ui';
import type { ToastOptions } from '@/lib/toasts';
import { createStylesHook, radii, sizes, space } from '@/theme';

const TAB_BAR_CLEARANCE = 80;

function ToastBody({ text1, props, isVisible, hide }: ToastConfigParams<ToastOptions>): ReactNode {
  const styles = useStyles();
  const { action } = props;

  function handleActionPress(): void {
    hide();
    action?.onPress();
  }

  // The live region stays mounted, because browsers announce only changes inside one.
  return (
    <View role="status" style={styles.region}>
      {isVisible && (
        <Row style={styles.toast}>
          <Text color="page" style={styles.text}>
            {text1}
          </Text>
          {action && (
            <Touchable role="button" onPress={handleActionPress} style={styles.action}>
              <Text variant="rowTitle" color="page">
                {action.label}
              </Text>
            </Touchable>
          )}
        </Row>
      )}
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = { info: (params) => <ToastBody {...params} /> };

export function ToastHost(): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Toast
      type="info"
      config={TOAST_CONFIG}
      topOffset={top + space.md}
      bottomOffset={bottom + TAB_BAR_CLEARANCE}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  region: { width: '100%', maxWidth: sizes.sheet, paddingHorizontal: space.gutter },
  toast: { minHeight: sizes.field, borderRadius: radii.control, backgroundColor: colors.text },
  text: { flex: 1, paddingVertical: space.md, paddingHorizontal: space.lg },
  action: { alignSelf: 'stretch', justifyContent: 'center', paddingHorizontal: space.lg },
}));
