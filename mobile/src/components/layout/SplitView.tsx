import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StateMessage } from '@/components/feedback/StateMessage';
import type { Icon } from '@/components/ui/icons';
import { useIsTwoPane } from '@/lib/hooks/use-selection';
import { createStylesHook, space } from '@/theme';

interface SplitViewProps {
  /** Null while nothing is selected. */
  detail: ReactNode;
  emptyDetail: { icon: Icon; title: string };
  children: ReactNode;
}

/** Shows `children` alone on a phone, and beside the detail pane on a tablet. */
export function SplitView({ detail, emptyDetail, children }: SplitViewProps): ReactNode {
  const styles = useStyles();
  const isTwoPane = useIsTwoPane();
  return (
    <View style={styles.panes}>
      <View style={isTwoPane ? styles.listPane : styles.singlePane}>{children}</View>
      {isTwoPane && (
        <View style={[styles.detailPane, !detail && styles.emptyPane]}>
          {detail ?? <StateMessage {...emptyDetail} />}
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  panes: { flex: 1, flexDirection: 'row' },
  singlePane: { flex: 1 },
  listPane: { width: '50%', maxWidth: 440 },
  detailPane: {
    flex: 1,
    paddingTop: space.lg,
    borderLeftWidth: 1,
    borderLeftColor: colors.hairline,
  },
  emptyPane: { justifyContent: 'center', paddingHorizontal: space.gutter },
}));
