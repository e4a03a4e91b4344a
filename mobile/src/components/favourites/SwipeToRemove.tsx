import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Trash2 } from '@/components/ui/icons';
import { radii, space, useTheme } from '@/theme';

const REMOVE_THRESHOLD = 96;

export interface SwipeToRemoveProps {
  onRemove: () => void;
  children: ReactNode;
}

function RemoveBackground(): ReactNode {
  const { background, foreground } = useTheme().tones.red;
  return (
    <View aria-hidden style={[styles.background, { backgroundColor: background }]}>
      <Trash2 size={22} color={foreground} />
    </View>
  );
}

export default function SwipeToRemove({ onRemove, children }: SwipeToRemoveProps): ReactNode {
  return (
    <GestureHandlerRootView style={styles.root}>
      <Swipeable
        rightThreshold={REMOVE_THRESHOLD}
        renderRightActions={() => <RemoveBackground />}
        onSwipeableWillOpen={onRemove}
      >
        {children}
      </Swipeable>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flexGrow: 0 },
  background: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: space.xl,
    borderRadius: radii.card,
  },
});
